import { isInConflict, nextVersion } from "../core";
import type { ChangeContext, Contact } from "../core";
import type { Pin, Reached } from "../pins";
import type { Notice } from "../registry";
import { statusAfter } from "./Visit";
import type { Outcome, Visit } from "./Visit";

type Knock = { visitId: string; outcome: Outcome; contact: Contact | null };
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

/** What a visit does to its pin. */
export function knock(
  { visitId, outcome, contact }: Knock,
  reached: Reached,
  context: ChangeContext,
): Knocked {
  const { actor, at, deviceId } = context;
  const before = reached.pin;
  const knocks = [...before.knocks, { visitId, repId: actor.userId, at }];
  const result: Knocked = {
    pin: { ...before, knocks, updatedAt: at },
    effects: { formerStatus: null, contact: null },
    notices: [],
  };

  const status = statusAfter(outcome);
  if (status !== before.status) {
    const notice = objection(reached, context);
    if (notice) {
      result.notices.push(notice);
    } else {
      Object.assign(result.pin, nextVersion(before, deviceId), { status });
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
