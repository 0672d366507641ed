import type { OutlineFault } from "./Outline";
import { territories } from "./Territory";
import type { Territory } from "./Territory";

export * from "./Assignment";
export * from "./Calls";
export * from "./Outline";
export * from "./Territory";
export * from "./TerritoryFinder";

export type TerritoryRows = { territories: Territory };
export type TerritoryReason = OutlineFault | "outlines_too_large";
export const territoryTables = { territories };
