import { z } from "zod";
import { idSchema, remove } from "../core";
import type { Change } from "../core";
import { altersPin, visiblePin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

/** Takes back a stray pin, unless someone has built on it since. */
export const undoDrop: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "delete",
  dependencies: altersPin,
  apply({ pinId }, context) {
    const pin = visiblePin(context, pinId);
    if (!pin) return { writes: [] };
    const isBuiltOn =
      pin.createdBy !== context.actor.userId ||
      pin.doNotKnock ||
      pin.knocks.length + pin.joinedBy.length + pin.photoCount > 0 ||
      (["followUps", "deals", "routes"] as const).some(
        (table) => context.view.find(table, pinId).length > 0,
      );
    return isBuiltOn
      ? { writes: [], notices: ["pin_kept"] }
      : { writes: [remove("pins", pin)] };
  },
};
