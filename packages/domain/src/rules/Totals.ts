import { pickBy } from "es-toolkit";
import type { Count } from "../core";
import { tallies } from "../registry";
import type { AnyRow, Edit } from "../registry";

type Counter = (row: AnyRow, timeZone: string) => Count[];

/** Adds a count to its document's sum, or with a sign of -1 takes it away. */
export function addCount(
  sums: Map<string, Count>,
  { counts, ...target }: Count,
  sign = 1,
): void {
  const key = `${target.collection}/${target.id}`;
  const sum = sums.get(key) ?? { ...target, counts: {} };
  sums.set(key, sum);
  for (const [name, count] of Object.entries(counts)) {
    sum.counts[name] = (sum.counts[name] ?? 0) + sign * count;
  }
}

/** What these edits add to each document of totals, leaving out the zeros. */
export function totalsOf(edits: readonly Edit[], timeZone: string): Count[] {
  const sums = new Map<string, Count>();
  for (const { table, before, after } of edits) {
    for (const tally of tallies) {
      const counter = tally[table] as Counter | undefined;
      if (before)
        counter?.(before, timeZone).forEach((c) => addCount(sums, c, -1));
      if (after) counter?.(after, timeZone).forEach((c) => addCount(sums, c));
    }
  }

  return [...sums.values()]
    .map((sum) => ({
      ...sum,
      counts: pickBy(sum.counts, (count) => count !== 0) as Count["counts"],
    }))
    .filter(({ counts }) => Object.keys(counts).length > 0);
}
