import { territories } from "./Territory";
import type { Territory } from "./Territory";

export * from "./Territory";
export * from "./TerritoryFinder";

export type TerritoryRows = { territories: Territory };
export type TerritoryReason = never;
export const territoryTables = { territories };
export const territoryCalls = {} as const;
