import { FORMAT } from "@hailstep/domain";
import type { Workspace } from "@hailstep/domain";
import { Refusal, spend, workspaceRef } from "../core";
import type { Handler, Limit } from "../core";
import { newMembership, saveMemberships } from "../team/Memberships";

const BY_USER: Limit = { name: "workspaces", most: 20, minutes: 24 * 60 };

export const createWorkspace: Handler<"createWorkspace"> = async (
  input,
  context,
) => {
  const { db, now, userId } = context;
  await spend(context, BY_USER, userId);

  const ref = workspaceRef(db, input.id);
  const created = await db.runTransaction(async (transaction) => {
    const held = (await transaction.get(ref)).data() as Workspace | undefined;
    if (held && held.ownerId !== userId) throw new Refusal("id_taken");
    if (held) return held;

    const workspace: Workspace = {
      ...input,
      ownerId: userId,
      createdAt: now().toISOString(),
      deletedAt: null,
      epoch: 0,
      pausedBy: null,
    };
    const owner = newMembership(input.id, userId, "owner", now());
    await saveMemberships(transaction, { db, workspace }, [owner]);
    transaction.create(ref, { ...workspace, format: FORMAT });
    return workspace;
  });
  return { ...created, role: "owner" };
};
