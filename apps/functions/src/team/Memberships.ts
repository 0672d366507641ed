import { FORMAT, userToken } from "@hailstep/domain";
import type { Membership, Role } from "@hailstep/domain";
import type { Firestore, Query, Transaction } from "firebase-admin/firestore";
import { membershipRef, tableRef, userRef } from "../core";
import { rowOf, stageEdits } from "../rows";
import type { RowTarget } from "../rows";
import { stageOnRoster } from "./Roster";

export function newMembership(
  workspaceId: string,
  userId: string,
  role: Role,
  now: Date,
): Membership {
  return {
    id: userId,
    workspaceId,
    userId,
    role,
    active: true,
    scopes: [userToken(userId)],
    formerScopes: [],
    joinedAt: now.toISOString(),
  };
}

/** A user's Memberships in every workspace, inactive ones too. */
export function membershipsOf(db: Firestore, userId: string): Query {
  return db.collectionGroup("memberships").where("userId", "==", userId);
}

/**
 * Writes Memberships with the rows that show them to the team. It reads first,
 * so it comes after a transaction's other reads and before its other writes.
 */
export async function saveMemberships(
  transaction: Transaction,
  target: RowTarget,
  memberships: readonly Membership[],
): Promise<void> {
  const { db, workspace } = target;
  const teammates = tableRef(db, workspace.id, "teammates");
  const read = await Promise.all(
    memberships.map(async (membership) => {
      const { userId } = membership;
      const refs = [userRef(db, userId), teammates.doc(userId)];
      const [user, stored] = await transaction.getAll(...refs);
      return { membership, user, stored };
    }),
  );

  for (const { membership, user, stored } of read) {
    const { userId: id, role, active } = membership;
    const displayName = String(user?.get("displayName") ?? "");
    const before = stored?.exists ? rowOf<"teammates">(stored) : null;
    const after = { id, displayName, role, active };
    const ref = membershipRef(db, workspace.id, id);
    transaction.set(ref, { ...membership, format: FORMAT });
    const email = active ? user?.get("email") : undefined;
    const isFounder = role === "owner" && !before;
    stageOnRoster(transaction, target, { id, email, isFounder });
    stageEdits(
      transaction,
      target,
      [{ table: "teammates", id, before, after }],
      { snapshotOf: () => stored },
    );
  }
}
