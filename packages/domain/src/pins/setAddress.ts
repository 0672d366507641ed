import { z } from "zod";
import { addressSchema, idSchema, refuse, update } from "../core";
import type { Change } from "../core";
import { altersPin, mayCorrect, visiblePin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema, address: addressSchema });

/** A typed address. Anyone gives the first; the creator or an admin corrects it. */
export const setAddress: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "update",
  dependencies: altersPin,
  apply({ pinId, address }, context) {
    const pin = visiblePin(context, pinId);
    if (!pin) return refuse("not_found");
    if (pin.address === address) return { writes: [] };
    if (pin.address !== null && !mayCorrect(context.actor, pin)) {
      return { writes: [], notices: ["address_kept"] };
    }
    const named = { ...pin, address, updatedAt: context.at };
    return { writes: [update("pins", named)] };
  },
};
