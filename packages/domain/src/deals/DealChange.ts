import type { Dependencies } from "@hailstep/sync";
import { z } from "zod";
import { NO_WRITES, hasLost, idSchema, outOfSight } from "../core";
import type { ChangeContext, Verdict } from "../core";
import { reachPin } from "../pins/Reach";
import { findDeal } from "./Booking";
import type { Deal } from "./Deal";

export const dealRefSchema = z.strictObject({
  pinId: idSchema,
  dealId: idSchema,
});
type DealRef = z.infer<typeof dealRefSchema>;

/** What each change to one deal declares alike. */
export const ON_DEAL = {
  table: "deals",
  op: "update",
  dependencies: ({ dealId }: DealRef): Dependencies => ({
    alters: [dealId],
    needs: [],
  }),
} as const;

/** The deal, if the actor may add to it. Any other seems not to exist. */
export function reachDeal(
  context: ChangeContext,
  { pinId, dealId }: DealRef,
): Deal | undefined {
  const deal = findDeal(context, pinId, dealId);
  const isInReach =
    deal && (context.sight.get("deals", deal.id) || reachPin(context, pinId));
  return isInReach ? deal : undefined;
}

/** For a change that holds nothing typed. An alias is the id of a note. */
export function withoutDeal(
  { sight }: ChangeContext,
  { dealId }: DealRef,
): Verdict {
  return hasLost(sight, "dealNotes", dealId)
    ? NO_WRITES
    : outOfSight(sight, "deals", dealId);
}

/** The deal with when it was altered, and by which admin if not by its rep. */
export function altered(deal: Deal, { actor, at }: ChangeContext): Deal {
  const isOwn = deal.assigneeId === actor.userId;
  const requestedBy = isOwn ? deal.requestedBy : actor.userId;
  return { ...deal, requestedBy, updatedAt: at };
}
