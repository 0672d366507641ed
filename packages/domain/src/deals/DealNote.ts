import { uniq } from "es-toolkit";
import { z } from "zod";
import {
  idSchema,
  insert,
  isAdmin,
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
  /** Who reads the note wherever the pin lies: as a rule, the deal's rep. */
  readerId: idSchema,
  text: noteSchema,
  at: timeSchema,
  /** What was filled in for a later appointment that joined the deal. */
  details: someDetails,
  /** What those details replaced, where the deal's own rep gave them. */
  replaced: someDetails,
  /** The deal's `updatedAt` before that. */
  replacedAt: timeSchema.optional(),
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

/**
 * Late work can open a deal at a pin that its rep does not see. That must not
 * bring them what teammates later learn there.
 */
function readerOf(
  deal: Deal,
  { details }: Partial<DealNote>,
  { view, actor }: ChangeContext,
): string {
  const isEntitled =
    (isAdmin(actor) && !details) ||
    deal.requestedBy !== null ||
    view.get("pins", deal.pinId)?.createdBy === deal.assigneeId;
  return isEntitled ? deal.assigneeId : actor.userId;
}

/** The deal is written too, so that a note cannot cross with its hand-over. */
export function noteOn(
  deal: Deal,
  content: Pick<DealNote, "id"> & Partial<DealNote>,
  context: ChangeContext,
): Write[] {
  const { actor, at } = context;
  return [
    update("deals", { ...deal }),
    insert("dealNotes", {
      pinId: deal.pinId,
      dealId: deal.id,
      authorId: actor.userId,
      readerId: readerOf(deal, content, context),
      text: "",
      at,
      details: null,
      replaced: null,
      site: deal.site,
      ...content,
    }),
  ];
}
