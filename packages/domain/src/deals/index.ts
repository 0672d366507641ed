import { deals } from "./Deal";
import type { Deal } from "./Deal";
import { dealNotes } from "./DealNote";
import type { DealNote } from "./DealNote";

export * from "./Booking";
export * from "./Deal";
export * from "./DealNote";

export type DealRows = { deals: Deal; dealNotes: DealNote };
export type DealReason = never;
export type DealNotice = "deal_joined";
export const dealTables = { deals, dealNotes };
export const dealChanges = {};
