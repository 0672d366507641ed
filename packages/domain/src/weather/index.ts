export type WeatherRows = Record<never, never>;
export type WeatherReason = never;
export const weatherTables = {};
export const weatherServerTables = {};
export const weatherChanges = {};
export const weatherCalls = {};
