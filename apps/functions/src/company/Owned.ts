import type { Workspace } from "@hailstep/domain";
import type { Transaction } from "firebase-admin/firestore";
import { Refusal, workspaceRef } from "../core";
import type { MemberContext } from "../core";
import { refuseWhilePaused } from "../team/Paused";

/**
 * A transaction in which the caller is still the owner. Each one that changes
 * that writes the workspace, so they take turns.
 */
export function asOwner<T>(
  { db, userId, workspace: { id } }: MemberContext,
  act: (transaction: Transaction, workspace: Workspace) => Promise<T>,
): Promise<T> {
  return db.runTransaction(async (transaction) => {
    const held = await transaction.get(workspaceRef(db, id));
    const workspace = held.data() as Workspace | undefined;
    if (!workspace || workspace.deletedAt) throw new Refusal("not_member");
    if (workspace.ownerId !== userId) throw new Refusal("owner_only");
    refuseWhilePaused(workspace);
    return act(transaction, workspace);
  });
}
