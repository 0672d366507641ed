import { isEqual } from "es-toolkit";
import { z } from "zod";
import {
  idSchema,
  nextVersion,
  onPinRow,
  refuse,
  remove,
  update,
} from "../core";
import type { Change, ChangeContext, Verdict, Write } from "../core";
import { unbook } from "../deals/Booking";
import type { Pin } from "../pins";
import { isBare } from "../pins/Bare";
import { tidyRoute } from "../routes/Route";
import { isOnRecord, statusAfter } from "./Visit";
import type { Visit } from "./Visit";

const schema = z.strictObject({ pinId: idSchema, visitId: idSchema });

function followUpWrites(visit: Visit, { view }: ChangeContext): Write[] {
  return view
    .find("followUps", visit.pinId)
    .filter((f) => f.updatedAt <= visit.at && f.assigneeId === visit.repId)
    .flatMap((row) => {
      if (row.id === visit.id) return [remove("followUps", row)];
      if (!visit.effects.closedFollowUpIds.includes(row.id)) return [];
      return [update("followUps", { ...row, status: "open", closedAt: null })];
    });
}

function reopenedStops(visit: Visit, { view }: ChangeContext): Write[] {
  return view
    .find("routes", visit.pinId)
    .filter(({ id }) => visit.effects.tickedRouteIds.includes(id))
    .map((route) => {
      const doneStops = route.doneStops.filter((id) => id !== visit.pinId);
      return update("routes", tidyRoute({ ...route, doneStops }));
    });
}

function unknocked(pin: Pin, visit: Visit, context: ChangeContext): Pin {
  const { formerStatus, contact } = visit.effects;
  const stillStands =
    isLatest(pin, visit) && pin.status === statusAfter(visit.outcome);
  return {
    ...pin,
    knocks: pin.knocks.filter(({ visitId }) => visitId !== visit.id),
    updatedAt: context.at,
    ...(formerStatus && stillStands
      ? { status: formerStatus, ...nextVersion(pin, context.deviceId) }
      : {}),
    ...(contact && isEqual(pin.contact, contact.to)
      ? { contact: contact.from }
      : {}),
  };
}

function isLatest(pin: Pin, visit: Visit): boolean {
  return pin.knocks.at(-1)?.visitId === visit.id;
}

function undo(visit: Visit, context: ChangeContext): Verdict {
  const { view, actor, now } = context;
  if (visit.repId !== actor.userId) return refuse("not_yours");
  // A refusal would hold up the knocks that are queued behind it.
  if (isOnRecord(visit, now))
    return { writes: [], notices: ["visit_on_record"] };

  const pin = view.get("pins", visit.pinId);
  const writes = [
    remove("visits", visit),
    ...followUpWrites(visit, context),
    ...(!pin || isLatest(pin, visit) ? reopenedStops(visit, context) : []),
    ...(visit.outcome === "appointment" ? unbook(visit, context) : []),
  ];
  if (!pin) return { writes };
  const after = unknocked(pin, visit, context);
  const goes = visit.effects.madePin && isBare(after, view, writes);
  return { writes: [...writes, (goes ? remove : update)("pins", after)] };
}

/** Removes what a visit made, and reverts what nobody has altered since. */
export const undoOutcome: Change<typeof schema> = {
  schema,
  table: "visits",
  op: "delete",
  dependencies: ({ pinId, visitId }) => ({
    alters: [pinId, visitId],
    needs: [],
  }),
  apply: ({ pinId, visitId: id }, context) =>
    onPinRow(context.sight, "visits", { id, pinId }, (visit) =>
      undo(visit, context),
    ),
};
