import { purgeTime } from "@hailstep/domain";
import type { Workspace } from "@hailstep/domain";
import { Refusal, membershipRef, tableRef, workspaceRef } from "../core";
import type { Handler } from "../core";
import { stageActivity } from "./Activity";

export const takeBackWorkspace: Handler<"takeBackWorkspace"> = (
  { workspaceId },
  context,
) => {
  const { db, now, userId } = context;
  const ref = workspaceRef(db, workspaceId);
  return db.runTransaction(async (transaction) => {
    const held = await transaction.get(ref);
    const workspace = held.data() as Workspace | undefined;
    if (workspace?.ownerId !== userId) throw new Refusal("not_found");
    const taken = { ...workspace, role: "owner", deletedAt: null } as const;
    if (!workspace.deletedAt) return taken;
    if (now() >= purgeTime(workspace.deletedAt)) {
      throw new Refusal("take_back_over");
    }

    const team = await transaction.get(tableRef(db, workspaceId, "teammates"));
    for (const { id } of team.docs.filter((row) => row.get("active"))) {
      transaction.update(membershipRef(db, workspaceId, id), { active: true });
    }
    transaction.update(ref, { deletedAt: null });
    const doer = { ...context, workspace };
    stageActivity(transaction, doer, { kind: "taken_back" });
    return taken;
  });
};
