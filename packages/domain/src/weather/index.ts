import { removeWatchArea, saveWatchArea } from "./Changes";
import { watchAreas } from "./WatchArea";
import type { WatchArea } from "./WatchArea";

export * from "./Calls";
export * from "./Canvassing";
export * from "./SharedTables";
export * from "./Tokens";
export * from "./WatchArea";

export type WeatherRows = { watchAreas: WatchArea };
export type WeatherReason = "too_many_watch_areas";
export const weatherTables = { watchAreas };
export const weatherChanges = { saveWatchArea, removeWatchArea };
