import { z } from "zod";
import {
  NO_WRITES,
  addressSchema,
  idSchema,
  outOfSight,
  update,
} from "../core";
import type { Change } from "../core";
import { altersPin, mayCorrect, reachPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema, address: addressSchema });

/** A typed address. Anyone gives the first; the creator or an admin corrects it. */
export const setAddress: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "update",
  dependencies: altersPin,
  apply({ pinId, address }, context) {
    const pin = reachPin(context, pinId)?.pin;
    if (!pin) return outOfSight(context.sight, "pins", pinId);
    if (pin.address === address) return NO_WRITES;
    if (pin.address !== null && !mayCorrect(context.actor, pin)) {
      return { writes: [], notices: ["address_kept"] };
    }
    const named = { ...pin, address, updatedAt: context.at };
    return { writes: [update("pins", named)] };
  },
};
