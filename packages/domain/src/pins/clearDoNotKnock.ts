import { z } from "zod";
import { idSchema, isAdmin, refuse, remove } from "../core";
import type { Change } from "../core";
import { altersPin } from "./Reach";

const schema = z.strictObject({ pinId: idSchema });

export const clearDoNotKnock: Change<typeof schema> = {
  schema,
  table: "doNotKnockMarks",
  op: "delete",
  dependencies: altersPin,
  apply({ pinId }, { view, actor }) {
    if (!isAdmin(actor)) return refuse("admins_only");
    const mark = view.get("doNotKnockMarks", pinId);
    return { writes: mark ? [remove("doNotKnockMarks", mark)] : [] };
  },
};
