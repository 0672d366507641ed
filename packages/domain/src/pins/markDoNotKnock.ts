import { z } from "zod";
import {
  NO_WRITES,
  idSchema,
  insert,
  noteSchema,
  refuse,
  siteOf,
  update,
} from "../core";
import type { Change } from "../core";
import { withoutStop } from "../routes/Route";
import { knockedDoorSchema } from "./Pin";
import { altersPin, pinAtDoor } from "./Reach";

const schema = z.strictObject({
  pinId: idSchema,
  note: noteSchema.default(""),
  /** Makes the pin where there is none, or where it has been deleted since. */
  door: knockedDoorSchema.nullish(),
});

/** It contests no version, so no conflict undoes it. The pin leaves every route. */
export const markDoNotKnock: Change<typeof schema> = {
  schema,
  table: "doNotKnockMarks",
  op: "insert",
  dependencies: altersPin,
  apply({ pinId, note, door }, context) {
    const { view, actor, at } = context;
    const pin = pinAtDoor(context, pinId, door)?.pin;
    if (!pin) return refuse("not_found");
    if (view.get("doNotKnockMarks", pinId)) return NO_WRITES;

    const mark = { id: pinId, pinId, authorId: actor.userId, note, at };
    const routes = view
      .find("routes", pinId)
      .map((route) => ({ ...withoutStop(route, pinId), updatedAt: at }));
    return {
      writes: [
        update("pins", { ...pin, updatedAt: at }),
        insert("doNotKnockMarks", { ...mark, site: siteOf(pin) }),
        ...routes.map((route) => update("routes", route)),
      ],
    };
  },
};
