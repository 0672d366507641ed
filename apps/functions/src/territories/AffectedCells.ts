import { outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { boundsOverlap, cellBounds, cellsThatDiffer } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { uniq } from "es-toolkit";
import { tableRef } from "../core";
import type { RowTarget } from "../rows";

const MAX_CELLS_EACH = 256;

export type Revision = {
  id: string;
  before: Territory | null;
  after: Territory | null;
};

/**
 * A pin's territories are kept smallest first, so one that passes another in
 * size affects the pins that they share, however far from the moved corner.
 */
async function reorderedCells(
  { db, workspace }: RowTarget,
  { before, after }: Revision,
): Promise<string[]> {
  if (!before || !after) return [];
  const sizes = [before.squareMiles, after.squareMiles];
  const { south, west, north, east } = after.bounds;
  const { docs } = await tableRef(db, workspace.id, "territories")
    .where("bounds.east", ">=", west)
    .where("bounds.north", ">=", south)
    .where("bounds.south", "<=", north)
    .where("bounds.west", "<=", east)
    .select("bounds", "squareMiles")
    .get();
  const isBetween = (size: number): boolean =>
    size >= Math.min(...sizes) && size <= Math.max(...sizes);
  const passed = docs
    .filter(
      (other) => other.id !== after.id && isBetween(other.get("squareMiles")),
    )
    .map((other) => other.get("bounds") as Bounds);
  return after.cells.filter((cell) =>
    passed.some((bounds) => boundsOverlap(bounds, cellBounds(cell))),
  );
}

/** Cells, of any size, that hold every pin whose territories these change. */
export async function affectedCells(
  target: RowTarget,
  revisions: readonly Revision[],
): Promise<string[]> {
  const redrawn = revisions.filter(
    (r) => r.before?.polygon !== r.after?.polygon,
  );
  const reordered = await Promise.all(
    redrawn.map((revision) => reorderedCells(target, revision)),
  );
  const moved = redrawn.flatMap(({ before, after }) =>
    cellsThatDiffer(
      before && outlineOf(before),
      after && outlineOf(after),
      MAX_CELLS_EACH,
    ),
  );
  return uniq([...moved, ...reordered.flat()]);
}
