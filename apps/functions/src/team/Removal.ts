import type { Membership } from "@hailstep/domain";
import type { Transaction } from "firebase-admin/firestore";
import type { Server } from "../core";
import { stageJob } from "../jobs";
import type { RowTarget } from "../rows";
import { handOver } from "./handOver";
import type { Inheritance } from "./handOver";
import { openInvitesFrom, stageRevoked } from "./Invites";
import { saveMemberships } from "./Memberships";

export const NO_HEIR: Inheritance = { heirId: null, withTerritories: false };

/**
 * Cuts a member off, and gives the id of the job that hands their work over. It
 * reads first, so it comes after a transaction's other reads and before its writes.
 */
export async function takeOffTeam(
  transaction: Transaction,
  context: Server & RowTarget,
  member: Membership,
  inheritance: Inheritance,
): Promise<string> {
  const { workspaceId, userId } = member;
  const invites = await openInvitesFrom(transaction, context, userId);
  await saveMemberships(transaction, context, [
    { ...member, active: false, scopes: [], formerScopes: [] },
  ]);
  stageRevoked(transaction, invites);
  const params = { ...inheritance, workspaceId, userId, isSecondLook: false };
  return stageJob(transaction, context, handOver, { workspaceId, params });
}
