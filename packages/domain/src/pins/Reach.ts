import type { Dependencies } from "@hailstep/sync";
import { doorOf, isAdmin, isSentTo, maySee, territoryToken } from "../core";
import type { Actor, ChangeContext } from "../core";
import { placementAt } from "../territories";
import { housePinId, newPin } from "./NewPin";
import { pins } from "./Pin";
import type { KnockedDoor, Pin } from "./Pin";

export type Reached = {
  pin: Pin;
  /**
   * False in a territory that the actor has lost, at a house that someone else
   * pinned first, or at a hidden door that they were sent to. They may then add
   * rows of their own, and nothing more.
   */
  isVisible: boolean;
};

type Reacher = Pick<ChangeContext, "view" | "actor">;

function reach({ view, actor }: Reacher, pin: Pin): Reached | undefined {
  const scopes = pins.scopes(pin);
  if (maySee(actor, scopes)) return { pin, isVisible: true };
  const everHeld = [...actor.scopes, ...actor.formerScopes];
  const isLateWork =
    pin.joinedBy.includes(actor.userId) ||
    [...scopes, ...pin.formerTerritoryIds.map(territoryToken)].some((token) =>
      everHeld.includes(token),
    ) ||
    isSentTo({ view, actor }, pin.id);
  return isLateWork ? { pin, isVisible: false } : undefined;
}

/** The pin, if the actor may add rows to it. Any other seems not to exist. */
export function reachPin(context: Reacher, pinId: string): Reached | undefined {
  const pin = context.view.get("pins", pinId);
  return pin && reach(context, pin);
}

/** The pin, if the actor may read it. */
export function visiblePin(context: Reacher, pinId: string): Pin | undefined {
  const reached = reachPin(context, pinId);
  return reached?.isVisible ? reached.pin : undefined;
}

/**
 * The pin for work done at a door: the one in reach, a new one where none has
 * this id, or another member's pin of the same house, joined. So work outlives
 * a pin that was deleted while it waited in a queue. The caller writes the pin.
 */
export function pinAtDoor(
  { view, actor, at, baseVersion }: ChangeContext,
  pinId: string,
  door: KnockedDoor,
): Reached | undefined {
  const pin = view.get("pins", pinId);
  if (!pin) {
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

  const reached = reach({ view, actor }, pin);
  const { address } = door;
  if (reached || !address || housePinId({ ...door, address }) !== pinId) {
    return reached;
  }
  const joinedBy = [...pin.joinedBy, actor.userId];
  return { pin: { ...pin, joinedBy }, isVisible: false };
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
