import type { Workspace } from "@hailstep/domain";
import type { Transaction } from "firebase-admin/firestore";
import { Refusal, readWorkspace, refuseWhilePaused } from "../core";
import type { MemberContext } from "../core";

/**
 * A transaction in which the caller is still the owner. Each one that changes
 * that writes the workspace, so they take turns.
 */
export function asOwner<T>(
  { db, userId, workspace: { id } }: MemberContext,
  act: (transaction: Transaction, workspace: Workspace) => Promise<T>,
): Promise<T> {
  return db.runTransaction(async (transaction) => {
    const workspace = await readWorkspace(db, id, transaction);
    if (!workspace || workspace.deletedAt) throw new Refusal("not_member");
    if (workspace.ownerId !== userId) throw new Refusal("owner_only");
    refuseWhilePaused(workspace);
    return act(transaction, workspace);
  });
}
