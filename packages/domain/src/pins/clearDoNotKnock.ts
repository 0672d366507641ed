import { z } from "zod";
import { idSchema, isAdmin, onRow, refuse, remove } from "../core";
import type { Change } from "../core";
import { altersPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

export const clearDoNotKnock: Change<typeof schema> = {
  schema,
  table: "doNotKnockMarks",
  op: "delete",
  dependencies: altersPin,
  apply({ pinId }, { sight, actor }) {
    if (!isAdmin(actor)) return refuse("admins_only");
    return onRow(sight, "doNotKnockMarks", pinId, (mark) => ({
      writes: [remove("doNotKnockMarks", mark)],
    }));
  },
};
