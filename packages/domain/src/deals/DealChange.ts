import type { Dependencies } from "@hailstep/sync";
import { z } from "zod";
import { idSchema, maySee } from "../core";
import type { ChangeContext } from "../core";
import { reachPin } from "../pins/Reach";
import { findDeal } from "./Booking";
import { deals } from "./Deal";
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
    deal &&
    (maySee(context.actor, deals.scopes(deal)) || reachPin(context, pinId));
  return isInReach ? deal : undefined;
}

/** The deal with when it was altered, and by which admin if not by its rep. */
export function altered(deal: Deal, { actor, at }: ChangeContext): Deal {
  const isOwn = deal.assigneeId === actor.userId;
  const requestedBy = isOwn ? deal.requestedBy : actor.userId;
  return { ...deal, requestedBy, updatedAt: at };
}
