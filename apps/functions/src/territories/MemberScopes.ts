import { scopesAfter, update } from "@hailstep/domain";
import type { Assignment, Membership } from "@hailstep/domain";
import { isEqual, uniq } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { membershipRef, tableRef } from "../core";
import { commitRows } from "../rows";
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

export function activeIds(members: readonly DocumentSnapshot[]): Set<string> {
  return new Set(members.filter((m) => m.get("active")).map(({ id }) => id));
}

/** The commit fails if one whose tokens change has been altered meanwhile. */
export function stageScopes(
  writer: Writer,
  members: readonly DocumentSnapshot[],
  assignments: readonly Assignment[],
): void {
  for (const stored of members) {
    const membership = stored.data() as Membership;
    const next = scopesAfter(membership, assignments);
    if (isEqual(next.scopes, membership.scopes)) continue;
    writer.update(stored.ref, next, { lastUpdateTime: stored.updateTime });
  }
}

/**
 * Sets every Membership's scopes from the stored territories, as after a
 * restore, and takes those who have left off them. Safe to repeat.
 */
export async function resetMemberScopes(target: RowTarget): Promise<void> {
  const { db, workspace } = target;
  await commitRows(target, async (view, batch) => {
    const [members, stored] = await Promise.all([
      tableRef(db, workspace.id, "memberships").get(),
      tableRef(db, workspace.id, "territories").get(),
    ]);
    const all = stored.docs.flatMap((t) => view.take<"territories">(t) ?? []);
    // A token whose territory is gone is taken away like any other.
    const held = uniq(members.docs.flatMap((m) => m.get("scopes") as string[]))
      .filter((token) => token.startsWith("t:"))
      .map((token) => ({ id: token.slice(2), repIds: [] }));
    stageScopes(batch, members.docs, [...held, ...all]);

    const active = activeIds(members.docs);
    return all.flatMap((territory) => {
      const repIds = territory.repIds.filter((id) => active.has(id));
      const isSame = repIds.length === territory.repIds.length;
      return isSame ? [] : [update("territories", { ...territory, repIds })];
    });
  });
}
