import { followUps } from "./FollowUp";
import type { FollowUp } from "./FollowUp";
import {
  addFollowUp,
  completeFollowUp,
  reopenFollowUp,
  rescheduleFollowUp,
} from "./FollowUpChanges";

export * from "./Agenda";
export * from "./FollowUp";
export { followUpFormSchema } from "./FollowUpChanges";

export type FollowUpRows = { followUps: FollowUp };
export const followUpTables = { followUps };
export const followUpChanges = {
  addFollowUp,
  rescheduleFollowUp,
  completeFollowUp,
  reopenFollowUp,
};
