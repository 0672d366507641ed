import { scopesAfter } from "@hailstep/domain";
import type { Assignment, Membership } from "@hailstep/domain";
import { isEqual, uniq } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { membershipRef } from "../core";
import type { RowTarget, Writer } from "../rows";

/** The Memberships that these users have, active or not. */
export async function readMembers(
  { db, workspace }: RowTarget,
  userIds: readonly string[],
): Promise<DocumentSnapshot[]> {
  const refs = uniq(userIds).map((id) => membershipRef(db, workspace.id, id));
  const stored = refs.length > 0 ? await db.getAll(...refs) : [];
  return stored.filter(({ exists }) => exists);
}

/** The commit fails if one whose tokens change has been altered meanwhile. */
export function stageScopes(
  writer: Writer,
  members: readonly DocumentSnapshot[],
  assignments: readonly Assignment[],
): void {
  for (const stored of members) {
    const membership = stored.data() as Membership;
    const next = scopesAfter(membership, assignments, stored.readTime.toDate());
    if (isEqual(next.scopes, membership.scopes)) continue;
    writer.update(stored.ref, next, { lastUpdateTime: stored.updateTime });
  }
}
