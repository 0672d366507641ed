import { followUps } from "./FollowUp";
import type { FollowUp } from "./FollowUp";

export * from "./FollowUp";

export type FollowUpRows = { followUps: FollowUp };
export const followUpTables = { followUps };
export const followUpChanges = {};
