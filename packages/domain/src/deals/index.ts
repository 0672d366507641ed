import { addDealNote } from "./addDealNote";
import { deals } from "./Deal";
import type { Deal } from "./Deal";
import { dealNotes } from "./DealNote";
import type { DealNote } from "./DealNote";
import { editDeal } from "./editDeal";
import { moveDeal } from "./moveDeal";
import { reassignDeal } from "./reassignDeal";

export { dealNoteFormSchema } from "./addDealNote";
export * from "./Board";
export * from "./Booking";
export * from "./Deal";
export * from "./DealForm";
export * from "./DealNote";
export * from "./Details";
export * from "./NewDeal";
export { handOverDeal } from "./reassignDeal";

export type DealRows = { deals: Deal; dealNotes: DealNote };
export type DealReason = "deal_open_already";
export type DealNotice =
  "deal_joined" | "details_noted" | "stage_conflict" | "stage_not_yours";
export const dealTables = { deals, dealNotes };
export const dealChanges = { addDealNote, editDeal, moveDeal, reassignDeal };
