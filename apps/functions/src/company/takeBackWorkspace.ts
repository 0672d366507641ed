import { purgeTime } from "@hailstep/domain";
import type { Workspace } from "@hailstep/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { Refusal, membershipRef, readWorkspace, workspaceRef } from "../core";
import type { Handler } from "../core";
import { activeTeam } from "../team/ActiveTeam";
import { stageActivity } from "./Activity";

/** Up to release 1.1.0, a deletion also ended the team's Memberships. */
async function renewMemberships(
  transaction: Transaction,
  db: Firestore,
  { id: workspaceId, ownerId }: Workspace,
): Promise<void> {
  const owner = await transaction.get(membershipRef(db, workspaceId, ownerId));
  if (owner.get("active")) return;
  const { docs } = await transaction.get(activeTeam(db, workspaceId));
  for (const { id } of docs) {
    transaction.update(membershipRef(db, workspaceId, id), { active: true });
  }
}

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

    await renewMemberships(transaction, db, workspace);
    transaction.update(workspaceRef(db, workspaceId), { deletedAt: null });
    const doer = { ...context, workspace };
    stageActivity(transaction, doer, { kind: "taken_back" });
    return taken;
  });
};
