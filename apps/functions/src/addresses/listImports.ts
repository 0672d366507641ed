import type { Import } from "@hailstep/domain";
import { tableRef } from "../core";
import type { Handler } from "../core";

const MAX_LISTED = 200;

export const listImports: Handler<"listImports"> = async (
  { workspaceId },
  { db },
) => {
  const { docs } = await tableRef(db, workspaceId, "imports")
    .orderBy("createdAt", "desc")
    .limit(MAX_LISTED)
    .get();
  return { imports: docs.map((stored) => stored.data() as Import) };
};
