import type { Membership } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import { readWorkspace } from "../core";
import type { Handler } from "../core";
import { membershipsOf } from "../team/Memberships";

export const listWorkspaces: Handler<"listWorkspaces"> = async (_, context) => {
  const { db, userId } = context;
  const { docs } = await membershipsOf(db, userId).get();
  const listed = await Promise.all(
    docs.map(async (stored) => {
      const { workspaceId, role, active } = stored.data() as Membership;
      // Up to release 1.1.0, a deletion ended its owner's Membership too.
      if (!active && role !== "owner") return [];
      const workspace = await readWorkspace(db, workspaceId);
      const isShown = workspace && (!workspace.deletedAt || role === "owner");
      return isShown ? [{ ...workspace, role }] : [];
    }),
  );
  return { workspaces: sortBy(listed.flat(), ["name"]) };
};
