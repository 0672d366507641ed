import { doorSchema, idSchema, insert, refuse, update } from "../core";
import type { Change } from "../core";
import { isHousePin } from "./NewPin";
import { accuracySchema } from "./Pin";
import { altersPin, pinAtDoor } from "./Reach";

const schema = doorSchema.extend({
  pinId: idSchema,
  accuracy: accuracySchema.default(null),
});

/** A second drop on an address-book house joins the first. No others merge. */
export const dropPin: Change<typeof schema> = {
  schema,
  table: "pins",
  op: "insert",
  dependencies: altersPin,
  apply({ pinId, ...door }, context) {
    const existing = context.view.get("pins", pinId);
    const pin = pinAtDoor(context, pinId, door)?.pin;
    if (!pin || (existing && !isHousePin(pinId, door)))
      return refuse("id_taken");
    return { writes: [(existing ? update : insert)("pins", pin)] };
  },
};
