import { logOutcome } from "./logOutcome";
import { undoOutcome } from "./undoOutcome";
import { visits } from "./Visit";
import type { Visit } from "./Visit";

export { outcomeFormSchema } from "./logOutcome";
export * from "./Visit";

export type VisitRows = { visits: Visit };
export type VisitNotice =
  "status_conflict" | "late_work" | "visit_only" | "visit_on_record";
export const visitTables = { visits };
export const visitChanges = { logOutcome, undoOutcome };
