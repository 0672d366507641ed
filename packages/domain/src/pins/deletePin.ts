import { z } from "zod";
import { idSchema, isAdmin, refuse, remove } from "../core";
import type { Actor, Change } from "../core";
import { isOnRecord } from "../visits/Visit";
import type { Visit } from "../visits/Visit";
import { altersPin, onPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

/** Whether a pin's visits keep this member from deleting it. */
export function isKeptFrom(
  actor: Actor,
  visits: readonly Visit[],
  now: number,
): boolean {
  return !isAdmin(actor) && visits.some((visit) => isOnRecord(visit, now));
}

/**
 * Removes a pin with all that hangs on it, so only an admin can delete one that
 * holds a teammate's work, or a visit that is too old to undo.
 */
export const deletePin: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "delete",
  dependencies: altersPin,
  apply: ({ pinId }, context) =>
    onPin(context, pinId, (pin) => {
      const { view, actor, now } = context;
      if (pin.doNotKnock) return refuse("pin_marked");
      if (isKeptFrom(actor, view.find("visits", pinId), now))
        return refuse("pin_on_record");
      return { writes: [remove("pins", pin)] };
    }),
};
