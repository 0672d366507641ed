import { uniq } from "es-toolkit";
import { z } from "zod";
import {
  idSchema,
  noteSchema,
  siteSchema,
  siteScopes,
  timeSchema,
  userToken,
} from "../core";
import type { Table } from "../core";
import { withSite } from "../pins/Pin";

const appointmentSchema = z.object({
  contactName: z.string(),
  contactPhone: z.string(),
  appointmentAt: timeSchema.nullable(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

const dealNoteSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  dealId: idSchema,
  authorId: idSchema,
  /** The deal's assignee, who reads the note wherever the pin lies. */
  readerId: idSchema,
  text: noteSchema,
  at: timeSchema,
  /** The details of a later appointment that joined the deal. */
  appointment: appointmentSchema.nullable(),
  /** What those details replaced, where the deal's own rep gave them. */
  replaced: appointmentSchema.nullable(),
  site: siteSchema,
});
export type DealNote = z.infer<typeof dealNoteSchema>;

export const dealNotes: Table<DealNote> = {
  schema: dealNoteSchema,
  access: {
    owner: { field: "authorId" },
    ownerAlters: [],
    ownerRemoves: true,
    forAdmins: { removes: true },
    derived: ["site", "readerId"],
  },
  scopes: (note) =>
    uniq([...siteScopes(note.authorId, note.site), userToken(note.readerId)]),
  following: "doors",
  lookup: { field: "pinId" },
  onPin: { moved: withSite },
  backup: "restore",
  erased: () => null,
};
