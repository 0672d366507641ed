import { pickBy } from "es-toolkit";
import type { Count } from "../core";
import { tallies } from "../registry";
import type { AnyRow, Edit } from "../registry";

type Counter = (row: AnyRow, timeZone: string) => Count[];

/** What these edits add to each document of totals, leaving out the zeros. */
export function totalsOf(edits: readonly Edit[], timeZone: string): Count[] {
  const sums = new Map<string, Count>();
  const add = ({ counts, ...target }: Count, sign: number): void => {
    const key = `${target.collection}/${target.id}`;
    const sum = sums.get(key) ?? { ...target, counts: {} };
    sums.set(key, sum);
    for (const [name, count] of Object.entries(counts)) {
      sum.counts[name] = (sum.counts[name] ?? 0) + sign * count;
    }
  };

  for (const { table, before, after } of edits) {
    for (const tally of tallies) {
      const counter = tally[table] as Counter | undefined;
      if (before) counter?.(before, timeZone).forEach((c) => add(c, -1));
      if (after) counter?.(after, timeZone).forEach((c) => add(c, 1));
    }
  }

  return [...sums.values()]
    .map((sum) => ({
      ...sum,
      counts: pickBy(sum.counts, (count) => count !== 0) as Count["counts"],
    }))
    .filter(({ counts }) => Object.keys(counts).length > 0);
}
