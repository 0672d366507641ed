import { assignmentFault, idSchema, refuse, update } from "../core";
import type { Change, View, Write } from "../core";
import type { Deal } from "./Deal";
import { ON_DEAL, dealRefSchema, reachDeal, withoutDeal } from "./DealChange";

type HandOver = { assigneeId: string; requestedBy: string; at: string };

/** Gives a deal to someone else, who can then read its notes too. */
export function handOverDeal(
  view: View,
  deal: Deal,
  { assigneeId, requestedBy, at }: HandOver,
): Write[] {
  return [
    update("deals", { ...deal, assigneeId, requestedBy, updatedAt: at }),
    ...view
      .find("dealNotes", deal.pinId)
      .filter(({ dealId }) => dealId === deal.id)
      .map((note) => update("dealNotes", { ...note, readerId: assigneeId })),
  ];
}

const schema = dealRefSchema.extend({ assigneeId: idSchema });

export const reassignDeal: Change<typeof schema> = {
  ...ON_DEAL,
  schema,
  apply({ assigneeId, ...ref }, context) {
    const { view, actor, at } = context;
    const fault = assignmentFault(context, assigneeId);
    if (fault) return refuse(fault);
    const deal = reachDeal(context, ref);
    if (!deal) return withoutDeal(context, ref);
    const handOver = { assigneeId, requestedBy: actor.userId, at };
    return { writes: handOverDeal(view, deal, handOver) };
  },
};
