import { z } from "zod";
import { WHOLE_TOKEN, idSchema, roleSchema } from "../core";
import type { Table } from "../core";

/**
 * What the whole team may know of a member, past ones included. Other rows
 * name people by id only, so this is the one place that holds a name.
 */
const teammateSchema = z.object({
  /** The user's id. */
  id: idSchema,
  /** Empty once the person has deleted their data. */
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
});
export type Teammate = z.infer<typeof teammateSchema>;

export const teammates: Table<Teammate> = {
  schema: teammateSchema,
  access: { owner: "server", ownerAlters: [], ownerRemoves: false },
  scopes: () => [WHOLE_TOKEN],
  following: "members",
  backup: "keep",
};
