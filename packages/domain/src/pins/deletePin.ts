import { z } from "zod";
import { idSchema, refuse, remove } from "../core";
import type { Change } from "../core";
import { altersPin, visiblePin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

/**
 * Removes a pin with all that hangs on it, so only an admin can delete one that
 * holds a teammate's work. A pin that has gone already is no fault.
 */
export const deletePin: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "delete",
  dependencies: altersPin,
  apply({ pinId }, context) {
    if (!context.view.get("pins", pinId)) return { writes: [] };
    const pin = visiblePin(context, pinId);
    if (!pin) return refuse("not_found");
    if (pin.doNotKnock) return refuse("pin_marked");
    return { writes: [remove("pins", pin)] };
  },
};
