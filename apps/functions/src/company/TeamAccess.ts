import type { Workspace } from "@hailstep/domain";
import type { Transaction } from "firebase-admin/firestore";
import { membershipRef, pageAfter, readWorkspace, workspaceRef } from "../core";
import type { Server } from "../core";
import { stageJob } from "../jobs";
import type { Job } from "../jobs";
import { activeTeam } from "../team/ActiveTeam";

const AT_ONCE = 8;
const PAGE = 400;

/** Makes the team's Memberships agree with whether the workspace is deleted. */
export const followDeletion: Job<string, string> = {
  kind: "followDeletion",
  step: (workspaceId, afterId, { db }) =>
    db.runTransaction(async (transaction) => {
      const workspace = await readWorkspace(db, workspaceId, transaction);
      const page = pageAfter(activeTeam(db, workspaceId), afterId, PAGE);
      const { docs } = await transaction.get(page);
      const active = workspace?.deletedAt === null;
      for (const { id } of docs) {
        transaction.update(membershipRef(db, workspaceId, id), { active });
      }
      return { cursor: docs[PAGE - 1]?.id ?? null };
    }),
};

/**
 * Deletes a workspace or takes it back. Calls and phones go by `deletedAt`, but
 * the rules read only Memberships. This commit sets the owner's and a few more,
 * admins first, since a rep can read only what their phone holds already. A job
 * sets the rest. It reads, so it comes before the transaction's other writes.
 */
export async function stageDeletedAt(
  transaction: Transaction,
  server: Server,
  { id: workspaceId, ownerId }: Workspace,
  deletedAt: string | null,
): Promise<void> {
  const { db } = server;
  const first = activeTeam(db, workspaceId).orderBy("role").limit(AT_ONCE);
  const { docs } = await transaction.get(first);
  const active = deletedAt === null;
  for (const id of new Set([ownerId, ...docs.map((row) => row.id)])) {
    transaction.update(membershipRef(db, workspaceId, id), { active });
  }
  transaction.update(workspaceRef(db, workspaceId), { deletedAt });
  if (docs.length < AT_ONCE) return;
  const start = { workspaceId, params: workspaceId };
  stageJob(transaction, server, followDeletion, start);
}
