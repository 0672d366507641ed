import { z } from "zod";
import { addressSchema, idSchema, update } from "../core";
import type { Change } from "../core";
import { visiblePin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema, address: addressSchema });

/** A looked-up address. It does nothing where the pin has one, or has gone. */
export const fillAddress: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "update",
  // Nobody asked for it, so it never holds up their work.
  dependencies: ({ pinId }) => ({ alters: [], needs: [pinId] }),
  apply({ pinId, address }, context) {
    const pin = visiblePin(context, pinId);
    if (pin?.address !== null) return { writes: [] };
    const filled = { ...pin, address, updatedAt: context.at };
    return { writes: [update("pins", filled)] };
  },
};
