import { doorOf, siteOf } from "../core";
import type { Pin } from "../pins";
import type { Deal } from "./Deal";
import { NO_HOMEOWNER } from "./Details";

/** Puts a card above every card that reached its column before this time. */
export function rankOnTop(at: string): number {
  return -Date.parse(at);
}

type DealStart = Pick<Deal, "id" | "assigneeId" | "createdAt">;

export function newDeal(pin: Pin, start: DealStart & Partial<Deal>): Deal {
  const { assigneeId: byId, createdAt: at } = start;
  return {
    ...NO_HOMEOWNER,
    pinId: pin.id,
    requestedBy: null,
    value: null,
    appointmentAt: null,
    roofType: null,
    roofAge: null,
    lostReason: null,
    stage: "appointment",
    version: 0,
    changedOn: null,
    rank: rankOnTop(at),
    history: [{ stage: "appointment", at, byId }],
    beforeWin: null,
    aliases: [],
    updatedAt: at,
    closedAt: null,
    door: doorOf(pin),
    site: siteOf(pin),
    ...start,
  };
}
