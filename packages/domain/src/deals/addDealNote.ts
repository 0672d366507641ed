import { z } from "zod";
import { idSchema, noteSchema, refuse } from "../core";
import type { Change } from "../core";
import { dealRefSchema, reachDeal } from "./DealChange";
import { noteOn } from "./DealNote";

export const dealNoteFormSchema = z.object({
  text: noteSchema.trim().min(1, "required"),
});

const schema = dealRefSchema.extend({
  ...dealNoteFormSchema.shape,
  noteId: idSchema,
});

/** Each note is a row of its own, so two devices never write over each other. */
export const addDealNote: Change<typeof schema> = {
  schema,
  table: "dealNotes",
  op: "insert",
  dependencies: ({ dealId, noteId }) => ({ alters: [noteId], needs: [dealId] }),
  apply({ noteId, text, ...ref }, context) {
    const deal = reachDeal(context, ref);
    if (!deal) return refuse("not_found");
    return { writes: noteOn(deal, { id: noteId, text }, context) };
  },
};
