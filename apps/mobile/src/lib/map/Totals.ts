import type { CellCount } from "@hailstep/domain";
import { sumBy } from "es-toolkit";
import { ClusterIndex } from "./ClusterIndex";
import { isFarOut } from "./Viewport";
import type { Viewport } from "./Viewport";

const MAX_CELLS = 60;
const MAX_PINS = 3000;
/** A view of a single roof can touch this many cells. */
const CELLS_AT_A_CORNER = 4;

/** Whether an admin's view is too wide, or too full, to download its pins. */
export function isForTotals(
  viewport: Viewport,
  counts: readonly CellCount[],
): boolean {
  if (isFarOut(viewport)) return true;
  if (counts.length <= CELLS_AT_A_CORNER) return false;
  return counts.length > MAX_CELLS || sumBy(counts, (c) => c.pins) > MAX_PINS;
}

export function indexOfTotals(
  counts: readonly CellCount[],
): ClusterIndex<CellCount> {
  const index = new ClusterIndex<CellCount>();
  counts.forEach((count) => index.put(count.cell, count));
  return index;
}
