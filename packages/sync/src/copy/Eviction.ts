import { sortBy, sumBy } from "es-toolkit";
import type { TableModel } from "../contract";
import { LOCATOR } from "./Locator";
import type { Shard } from "./Shard";

export const sizeOf = (shards: readonly Shard[]): number =>
  sumBy(shards, ({ size }) => size);

/** The first shards that together free this many characters. */
export function enoughFor(size: number, shards: readonly Shard[]): Shard[] {
  let left = size;
  return shards.filter((shard) => {
    const isNeeded = left > 0;
    left -= shard.size;
    return isNeeded;
  });
}

/**
 * Stored shards in the order in which they give way: public data, then what is
 * not being followed, then by table, and the longest unused first.
 */
export function inOrderOfLeaving(
  shards: readonly Shard[],
  tables: Record<string, TableModel>,
  isFollowed: (shard: Shard) => boolean,
): Shard[] {
  const names = Object.keys(tables);
  return sortBy(
    shards.filter(({ place, size }) => place !== LOCATOR && size > 0),
    [
      ({ table }) => Number(tables[table]?.deletions !== "never"),
      (shard) => Number(isFollowed(shard)),
      ({ table }) => -names.indexOf(table),
      ({ usedAt }) => usedAt,
    ],
  );
}
