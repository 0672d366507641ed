import { sumByRep } from "@hailstep/domain";
import type { Count, PeriodCollection } from "@hailstep/domain";
import { isEmptyObject, isEqual, omitBy, uniqBy } from "es-toolkit";
import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { isOverLimit, logFault, readWorkspace, tableRef } from "../core";
import { prefixOf, recentIn } from "./RecentTotals";
import { teamTotalsOf, totalsIn } from "./StoredTotals";

/** Documents of loose counts in one step of a job. */
export const PAGE = 100;

type Period = {
  workspaceId: string;
  collection: PeriodCollection;
  start: string;
};

export function periodOf(
  { ref }: DocumentSnapshot,
  { collection, start }: Omit<Period, "workspaceId">,
): Period {
  return { workspaceId: ref.parent.parent?.id ?? "", collection, start };
}

function gatherPeriod(
  db: Firestore,
  { workspaceId, collection, start }: Period,
): Promise<void> {
  const all = tableRef(db, workspaceId, collection);
  return db.runTransaction(async (transaction) => {
    const workspace = await readWorkspace(db, workspaceId, transaction);
    if (!workspace || workspace.pausedBy) return;
    const held = await transaction.get(all.where("start", "==", start));
    // Read last, since pushes wait from here to the commit.
    const shards = await transaction.get(
      tableRef(db, workspaceId, "recentTotals"),
    );
    const recent = shards.docs
      .flatMap(recentIn)
      .filter((it) => it.collection === collection && it.start === start);
    const gathered = teamTotalsOf(
      start,
      sumByRep([...recent, ...held.docs.flatMap(totalsIn)]),
    );

    gathered.forEach((total) => transaction.set(all.doc(total.id), total));
    for (const { id, ref } of held.docs) {
      if (!gathered.some((total) => total.id === id)) transaction.delete(ref);
    }
    for (const shard of shards.docs) {
      const before: Count["counts"] = shard.get("counts");
      const counts = omitBy(before, (_, path) =>
        path.startsWith(prefixOf(collection, start)),
      );
      if (isEmptyObject(counts)) transaction.delete(shard.ref);
      else if (!isEqual(counts, before))
        transaction.update(shard.ref, { counts });
    }
  });
}

/** Moves each period's loose counts into the team's documents for it. */
export async function gatherPeriods(
  db: Firestore,
  periods: readonly Period[],
): Promise<void> {
  for (const period of uniqBy(periods, (it) => JSON.stringify(it))) {
    await gatherPeriod(db, period).catch((error: unknown) => {
      if (!isOverLimit(error)) throw error;
      logFault("A period's totals are too large to gather", error, period);
    });
  }
}
