import { addCount } from "@hailstep/domain";
import type { Count, PeriodTotal, PeriodCollection } from "@hailstep/domain";
import { mapKeys, randomInt } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";

/** Each takes about a write a second, and costs a report one read. */
const SHARDS = 4;

/** One count that has yet to be gathered into its period. */
type RecentCount = PeriodTotal & { collection: PeriodCollection };

export function prefixOf(collection: string, start: string): string {
  return `${collection}/${start}/`;
}

/** Moves the counts of reps' weeks and months into any one shard. */
export function asRecent(totals: readonly Count[]): Count[] {
  const shard = {
    collection: "recentTotals",
    id: `${randomInt(SHARDS)}`,
    labels: {},
  };
  const sums = new Map<string, Count>();
  for (const total of totals) {
    const { repId, start } = total.labels;
    const prefix = `${prefixOf(total.collection, String(start))}${repId}/`;
    const counts = mapKeys(total.counts, (_, key) => prefix + key);
    addCount(sums, repId ? { ...shard, counts } : total);
  }
  return [...sums.values()];
}

export function recentIn(shard: DocumentSnapshot): RecentCount[] {
  return Object.entries<number>(shard.get("counts")).map(([path, count]) => {
    const [collection, start, repId, key = ""] = path.split("/");
    return {
      collection,
      start,
      repId,
      counts: { [key]: count },
    } as RecentCount;
  });
}
