import type { Dependencies } from "@hailstep/sync";
import { NO_WRITES, doorOf, isAdmin, isSentTo, onRow } from "../core";
import type { Actor, ChangeContext, Verdict } from "../core";
import { placementAt } from "../territories";
import { isHousePin, newPin } from "./NewPin";
import type { KnockedDoor, Pin } from "./Pin";

/** For how long after losing a pin someone's work there is still taken whole. */
const LATE_WORK_DAYS = 30;

export type Reached = {
  pin: Pin;
  /**
   * False at a pin that the actor has lately lost, at a house that someone else
   * pinned first, or at a hidden door that they were sent to. They may then add
   * to it, and read nothing of it.
   */
  isVisible: boolean;
};

/** The pin, if the actor may add rows to it. Any other seems not to exist. */
export function reachPin(
  context: Pick<ChangeContext, "view" | "actor" | "sight">,
  pinId: string,
): Reached | undefined {
  const { view, actor, sight } = context;
  const pin = view.get("pins", pinId);
  if (!pin) return undefined;
  if (sight.get("pins", pinId)) return { pin, isVisible: true };
  const mayAdd =
    pin.joinedBy.includes(actor.userId) ||
    isSentTo(context, pinId) ||
    sight.daysSince("pins", pinId) <= LATE_WORK_DAYS;
  return mayAdd ? { pin, isVisible: false } : undefined;
}

/** Alters a pin in sight. One that the actor may only add to stays as it is. */
export function onPin(
  context: ChangeContext,
  pinId: string,
  act: (pin: Pin) => Verdict,
): Verdict {
  if (reachPin(context, pinId)?.isVisible === false) return NO_WRITES;
  return onRow(context.sight, "pins", pinId, act);
}

/**
 * The pin for work done at a door: the one in reach, or given the door, a new
 * one where none has this id, or another member's pin of the same house, joined.
 * So work outlives a pin that was deleted while it waited in a queue. The caller
 * writes the pin.
 */
export function pinAtDoor(
  context: ChangeContext,
  pinId: string,
  door: KnockedDoor | null | undefined,
): Reached | undefined {
  const reached = reachPin(context, pinId);
  if (reached || !door) return reached;

  const { view, actor, at, baseVersion } = context;
  const pin = view.get("pins", pinId);
  if (pin) {
    if (!isHousePin(pinId, door)) return undefined;
    const joinedBy = [...pin.joinedBy, actor.userId];
    return { pin: { ...pin, joinedBy }, isVisible: false };
  }
  const made = newPin({
    ...doorOf(door),
    ...placementAt(view, door),
    accuracy: door.accuracy ?? null,
    id: pinId,
    workspaceId: actor.workspaceId,
    createdBy: actor.userId,
    createdAt: at,
    version: baseVersion,
  });
  return { pin: made, isVisible: true };
}

/** Whether someone may move, readdress or delete a pin. */
export function mayCorrect(
  actor: Pick<Actor, "userId" | "role">,
  pin: Pin,
): boolean {
  return isAdmin(actor) || pin.createdBy === actor.userId;
}

export function altersPin({ pinId }: { pinId: string }): Dependencies {
  return { alters: [pinId], needs: [] };
}
