import { isEqual } from "es-toolkit";
import { z } from "zod";
import { idSchema, nextVersion, refuse, remove, update } from "../core";
import type { Change, ChangeContext, Write } from "../core";
import { unbook } from "../deals/Booking";
import type { Pin } from "../pins";
import type { TableName } from "../registry";
import { tidyRoute } from "../routes/Route";
import { statusAfter } from "./Visit";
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

/** Whether nothing would be left on the pin but for these writes. */
function isBare(pin: Pin, writes: Write[], { view }: ChangeContext): boolean {
  const isLeftEmpty = (table: TableName): boolean =>
    view.find(table, pin.id).length ===
    writes.filter((w) => w.op === "delete" && w.table === table).length;
  return (
    pin.knocks.length + pin.joinedBy.length + pin.photoCount === 0 &&
    !pin.doNotKnock &&
    !pin.lead &&
    (["deals", "followUps", "routes", "evidenceCases"] as const).every(
      isLeftEmpty,
    )
  );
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
  apply({ pinId, visitId }, context) {
    const visit = context.view.get("visits", visitId);
    const pin = context.view.get("pins", pinId);
    // It has been undone already, or has gone with its pin.
    if (visit?.pinId !== pinId) return { writes: [] };
    if (visit.repId !== context.actor.userId) return refuse("not_yours");

    const writes = [
      remove("visits", visit),
      ...followUpWrites(visit, context),
      ...(!pin || isLatest(pin, visit) ? reopenedStops(visit, context) : []),
      ...(visit.outcome === "appointment" ? unbook(visit, context) : []),
    ];
    if (!pin) return { writes };
    const after = unknocked(pin, visit, context);
    const goes = visit.effects.madePin && isBare(after, writes, context);
    return { writes: [...writes, (goes ? remove : update)("pins", after)] };
  },
};
