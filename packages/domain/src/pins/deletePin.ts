import { z } from "zod";
import { idSchema, isAdmin, refuse, remove } from "../core";
import type { Change } from "../core";
import { isOnRecord } from "../visits/Visit";
import { altersPin, onPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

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
      const wipesRecord =
        !isAdmin(actor) &&
        view.find("visits", pinId).some((visit) => isOnRecord(visit, now));
      if (wipesRecord) return refuse("pin_on_record");
      return { writes: [remove("pins", pin)] };
    }),
};
