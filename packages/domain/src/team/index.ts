import { teammates } from "./Teammate";
import type { Teammate } from "./Teammate";

export * from "./Teammate";

export type TeamRows = { teammates: Teammate };
export type TeamReason = never;
export const teamTables = { teammates };
export const teamServerTables = { memberships: { backup: "keep" } } as const;
export const teamCalls = {} as const;
