import { z } from "zod";
import { isInConflict, mayManage, nextVersion, refuse, update } from "../core";
import type { Change, ChangeContext } from "../core";
import type { Pin } from "../pins";
import { isClosedStage, stageSchema } from "./Deal";
import type { Deal, Stage } from "./Deal";
import {
  ON_DEAL,
  altered,
  dealRefSchema,
  reachDeal,
  withoutDeal,
} from "./DealChange";
import { rankOnTop } from "./NewDeal";

const MAX_HISTORY = 100;

const schema = dealRefSchema.extend({
  stage: stageSchema,
  /** Null puts it on top of its new column. */
  rank: z.number().nullable().default(null),
});

/** What the pin should say once the deal is in this stage, if that is news. */
function standingAfter(
  stage: Stage,
  deal: Deal,
  pin: Pin,
  others: Deal[],
): Deal["beforeWin"] {
  if (stage === "won") return { status: "customer", wasCustomer: true };
  if (!deal.beforeWin) return null;
  return {
    status: pin.status === "customer" ? deal.beforeWin.status : pin.status,
    wasCustomer:
      deal.beforeWin.wasCustomer || others.some((d) => d.stage === "won"),
  };
}

function moved(
  deal: Deal,
  { stage, rank }: z.output<typeof schema>,
  pin: Pin | undefined,
  context: ChangeContext,
): Deal {
  const { actor, at, deviceId } = context;
  const entry = { stage, at, byId: actor.userId };
  return {
    ...altered(deal, context),
    ...nextVersion(deal, deviceId),
    stage,
    rank: rank ?? rankOnTop(at),
    history: [...deal.history, entry].slice(-MAX_HISTORY),
    closedAt: isClosedStage(stage) ? at : null,
    lostReason: null,
    beforeWin:
      stage === "won" && pin
        ? { status: pin.status, wasCustomer: pin.wasCustomer }
        : null,
  };
}

/** Moves a card to a stage, or within one. Winning makes the pin a customer. */
export const moveDeal: Change<typeof schema> = {
  ...ON_DEAL,
  schema,
  contests: ({ dealId }) => ({ table: "deals", id: dealId }),
  apply(payload, context) {
    const { view, actor, at, deviceId } = context;
    const { pinId, dealId, stage, rank } = payload;
    const deal = reachDeal(context, payload);
    if (!deal) return withoutDeal(context, payload);
    if (!mayManage(actor, deal)) {
      if (deal.id === dealId) return refuse("not_yours");
      return { writes: [], notices: ["stage_not_yours"] };
    }
    if (stage === deal.stage) {
      return {
        writes: [update("deals", { ...deal, rank: rank ?? deal.rank })],
      };
    }
    if (isInConflict(deal, context)) {
      return { writes: [], notices: ["stage_conflict"] };
    }

    const others = view.find("deals", pinId).filter(({ id }) => id !== deal.id);
    const reopens = deal.closedAt !== null && !isClosedStage(stage);
    if (reopens && others.some(({ closedAt }) => closedAt === null)) {
      return refuse("deal_open_already");
    }

    // A device may hold a deal without its pin. The server has both.
    const pin = view.get("pins", pinId);
    const writes = [update("deals", moved(deal, payload, pin, context))];
    const standing = pin && standingAfter(stage, deal, pin, others);
    if (standing) {
      const version =
        standing.status === pin.status ? {} : nextVersion(pin, deviceId);
      const after = { ...pin, ...standing, ...version, updatedAt: at };
      writes.push(update("pins", after));
    }
    return { writes };
  },
};
