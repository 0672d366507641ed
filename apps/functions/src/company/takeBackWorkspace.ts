import { purgeTime } from "@hailstep/domain";
import { Refusal, readWorkspace } from "../core";
import type { Handler } from "../core";
import { stageActivity } from "./Activity";
import { stageDeletedAt } from "./TeamAccess";

export const takeBackWorkspace: Handler<"takeBackWorkspace"> = (
  { workspaceId },
  context,
) => {
  const { db, now, userId } = context;
  return db.runTransaction(async (transaction) => {
    const workspace = await readWorkspace(db, workspaceId, transaction);
    if (workspace?.ownerId !== userId) throw new Refusal("not_found");
    const taken = { ...workspace, role: "owner", deletedAt: null } as const;
    if (!workspace.deletedAt) return taken;
    if (now() >= purgeTime(workspace.deletedAt)) {
      throw new Refusal("take_back_over");
    }

    await stageDeletedAt(transaction, context, workspace, null);
    const doer = { ...context, workspace };
    stageActivity(transaction, doer, { kind: "taken_back" });
    return taken;
  });
};
