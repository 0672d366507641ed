import { uniq } from "es-toolkit";
import { z } from "zod";
import {
  idSchema,
  insert,
  noteSchema,
  siteSchema,
  siteScopes,
  timeSchema,
  update,
  userToken,
} from "../core";
import type { ChangeContext, Table, Write } from "../core";
import { withSite } from "../pins/Pin";
import type { Deal } from "./Deal";
import { dealDetailsSchema } from "./Details";

const someDetails = dealDetailsSchema.partial().nullable();

const dealNoteSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  dealId: idSchema,
  authorId: idSchema,
  /** The deal's assignee, who reads the note wherever the pin lies. */
  readerId: idSchema,
  text: noteSchema,
  at: timeSchema,
  /** What was filled in for a later appointment that joined the deal. */
  details: someDetails,
  /** What those details replaced, where the deal's own rep gave them. */
  replaced: someDetails,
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

/** The deal is written too, so that a note cannot cross with its hand-over. */
export function noteOn(
  deal: Deal,
  content: Pick<DealNote, "id"> & Partial<DealNote>,
  { actor, at }: ChangeContext,
): Write[] {
  return [
    update("deals", { ...deal }),
    insert("dealNotes", {
      pinId: deal.pinId,
      dealId: deal.id,
      authorId: actor.userId,
      readerId: deal.assigneeId,
      text: "",
      at,
      details: null,
      replaced: null,
      site: deal.site,
      ...content,
    }),
  ];
}
