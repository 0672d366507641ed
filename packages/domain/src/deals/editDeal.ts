import { idSchema, mayManage, refuse, update } from "../core";
import type { Change } from "../core";
import { ON_DEAL, altered, dealRefSchema, reachDeal } from "./DealChange";
import { noteOn } from "./DealNote";
import { dealDetailsSchema } from "./Details";

const schema = dealRefSchema.extend({
  /** Only those that were changed, so that two people's edits both stand. */
  details: dealDetailsSchema.partial(),
  /** For the note that they become, should the deal have joined another's. */
  noteId: idSchema,
});

export const editDeal: Change<typeof schema> = {
  ...ON_DEAL,
  schema,
  apply({ details, noteId, ...ref }, context) {
    const deal = reachDeal(context, ref);
    if (!deal) return refuse("not_found");
    if (context.view.get("dealNotes", noteId)) return refuse("id_taken");
    if (!mayManage(context.actor, deal)) {
      if (deal.id === ref.dealId) return refuse("not_yours");
      const writes = noteOn(deal, { id: noteId, details }, context);
      return { writes, notices: ["details_noted"] };
    }

    const after = { ...altered(deal, context), ...details };
    if (after.stage !== "lost") after.lostReason = null;
    return { writes: [update("deals", after)] };
  },
};
