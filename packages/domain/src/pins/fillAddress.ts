import { z } from "zod";
import { NO_WRITES, addressSchema, idSchema, update } from "../core";
import type { Actor, Change } from "../core";
import type { Pin } from "./Pin";
import { mayCorrect, onPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema, address: addressSchema });

/** Whether a look-up may add to a pin: it has no address, or only a number. */
export function wantsAddress(
  actor: Pick<Actor, "userId" | "role">,
  pin: Pin,
): boolean {
  if (pin.address === null) return true;
  return /^\d\S*$/.test(pin.address) && mayCorrect(actor, pin);
}

/** A looked-up address. It never goes against what a person has typed. */
export const fillAddress: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "update",
  // Nobody asked for it, so it never holds up their work.
  dependencies: ({ pinId }) => ({ alters: [], needs: [pinId] }),
  apply: ({ pinId, address }, context) =>
    onPin(context, pinId, (pin) => {
      const agrees = !pin.address || address.startsWith(`${pin.address} `);
      if (!agrees || !wantsAddress(context.actor, pin)) return NO_WRITES;
      const filled = { ...pin, address, updatedAt: context.at };
      return { writes: [update("pins", filled)] };
    }),
};
