import { isInConflict, nextVersion, siteOf } from "../core";
import type { ChangeContext } from "../core";
import type { Pin, Reached } from "../pins";
import type { Notice } from "../registry";
import { NO_EFFECTS, statusAfter } from "./Visit";
import type { Visit } from "./Visit";

type Knock = Pick<Visit, "outcome" | "note" | "contact"> & { visitId: string };
type Knocked = {
  pin: Pin;
  effects: Pick<Visit["effects"], "formerStatus" | "contact">;
  notices: Notice[];
};

/** Why the pin keeps its status, where it does. */
function objection(
  { pin, isVisible }: Reached,
  context: ChangeContext,
): Notice | null {
  // Nobody has said anything of this door yet, so there is nothing to overrule.
  if (pin.status === "new") return null;
  if (!isVisible) return "late_work";
  return isInConflict(pin, context) ? "status_conflict" : null;
}

export function newVisit(
  { visitId: id, outcome, note, contact }: Knock,
  pin: Pin,
  { actor, at, now }: ChangeContext,
  effects: Partial<Visit["effects"]> = {},
): Visit {
  return {
    id,
    pinId: pin.id,
    repId: actor.userId,
    outcome,
    note,
    contact,
    at,
    recordedAt: new Date(now).toISOString(),
    site: siteOf(pin),
    effects: {
      ...NO_EFFECTS,
      ...effects,
    },
  };
}

export function withKnock(
  pin: Pin,
  visitId: string,
  { actor, at }: ChangeContext,
): Pin {
  const knocks = [...pin.knocks, { visitId, repId: actor.userId, at }];
  return { ...pin, knocks, updatedAt: at };
}

/** What a visit does to its pin. */
export function knock(
  { visitId, outcome, contact }: Knock,
  reached: Reached,
  context: ChangeContext,
): Knocked {
  const before = reached.pin;
  const result: Knocked = {
    pin: withKnock(before, visitId, context),
    effects: { formerStatus: null, contact: null },
    notices: [],
  };

  const status = statusAfter(outcome);
  if (status !== before.status) {
    const notice = objection(reached, context);
    if (notice) {
      result.notices.push(notice);
    } else {
      Object.assign(result.pin, nextVersion(before, context.deviceId), {
        status,
      });
      result.effects.formerStatus = before.status;
    }
  }

  if (reached.isVisible && (contact?.name || contact?.phone)) {
    const to = {
      name: contact.name || (before.contact?.name ?? ""),
      phone: contact.phone || (before.contact?.phone ?? ""),
    };
    result.pin.contact = to;
    result.effects.contact = { from: before.contact, to };
  }
  return result;
}
