import { z } from "zod";
import { idSchema, refuse, remove } from "../core";
import type { Change } from "../core";
import { isBare } from "./Bare";
import { altersPin, onPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

/** Takes back a stray pin, unless someone has built on it since. */
export const undoDrop: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "delete",
  dependencies: altersPin,
  apply: ({ pinId }, context) =>
    onPin(context, pinId, (pin) => {
      if (pin.createdBy !== context.actor.userId) return refuse("not_yours");
      return isBare(pin, context.view)
        ? { writes: [remove("pins", pin)] }
        : { writes: [], notices: ["pin_kept"] };
    }),
};
