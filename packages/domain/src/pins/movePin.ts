import { latLngSchema } from "@hailstep/geo";
import { idSchema, update } from "../core";
import type { Change } from "../core";
import { placementAt } from "../territories";
import { altersPin, onPin } from "./Reach";

const schema = latLngSchema.extend({ pinId: idSchema });

/** Puts a pin on its roof. Its rows, territories and routes follow it. */
export const movePin: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "update",
  dependencies: altersPin,
  apply: ({ pinId, ...place }, context) =>
    onPin(context, pinId, (pin) => {
      const moved = {
        ...pin,
        ...place,
        ...placementAt(context.view, place),
        accuracy: null,
        updatedAt: context.at,
      };
      return { writes: [update("pins", moved)] };
    }),
};
