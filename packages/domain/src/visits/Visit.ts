import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import {
  contactSchema,
  idSchema,
  noteSchema,
  siteSchema,
  siteScopes,
  timeSchema,
} from "../core";
import type { Table } from "../core";
import { pinStatusSchema, withSite } from "../pins/Pin";
import type { PinStatus } from "../pins/Pin";

/** Long enough for an undo to wait out a weekend with no signal. */
const UNDO_DAYS = 3;

export const outcomeSchema = z.enum([
  "no_answer",
  "not_interested",
  "interested",
  "appointment",
  "come_back",
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export function statusAfter(outcome: Outcome): PinStatus {
  return outcome === "come_back" ? "interested" : outcome;
}

/** The FollowUp and the Deal that a visit makes take the visit's id. */
const visitSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  repId: idSchema,
  outcome: outcomeSchema,
  note: noteSchema,
  at: timeSchema,
  /** When it reached the server. For an older visit, `at` stands in. */
  recordedAt: timeSchema.optional(),
  contact: contactSchema.nullable(),
  /** What the visit altered, so that it can be undone. */
  effects: z.object({
    madePin: z.boolean(),
    /** The pin's status before it, if it changed that. */
    formerStatus: pinStatusSchema.nullable(),
    /** The pin's contact before and after it, if it changed that. */
    contact: z
      .object({ from: contactSchema.nullable(), to: contactSchema })
      .nullable(),
    closedFollowUpIds: z.array(idSchema),
    tickedRouteIds: z.array(idSchema),
  }),
  site: siteSchema,
});
export type Visit = z.infer<typeof visitSchema>;

export const NO_EFFECTS: Visit["effects"] = {
  madePin: false,
  formerStatus: null,
  contact: null,
  closedFollowUpIds: [],
  tickedRouteIds: [],
};

/** Whether a visit is the company's to keep, so that its rep cannot remove it. */
export function isOnRecord(
  { at, recordedAt = at }: Visit,
  now: number,
): boolean {
  return now - Date.parse(recordedAt) > UNDO_DAYS * millisecondsInDay;
}

export const visits: Table<Visit> = {
  schema: visitSchema,
  access: {
    owner: { field: "repId" },
    ownerAlters: [],
    ownerRemoves: true,
    forAdmins: { removes: true },
    derived: ["site"],
  },
  scopes: (visit) => siteScopes(visit.repId, visit.site),
  following: "doors",
  lookup: { field: "pinId" },
  onPin: { moved: withSite },
  backup: "restore",
  erased: (visit) => ({
    ...visit,
    note: "",
    contact: null,
    effects: { ...visit.effects, contact: null },
  }),
};
