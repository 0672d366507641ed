import { cellCountsOf, cellToken } from "@hailstep/domain";
import type { CellCount, CellTotal, Pin } from "@hailstep/domain";
import {
  boundsOverlap,
  cellBounds,
  cellsIn,
  countCellsIn,
  isInBounds,
} from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import type { AppView } from "../sync/Model";

/** Past this many, reading every pin is quicker than listing a box's cells. */
const MAX_LISTED_CELLS = 400;

/** The cells in a box that hold pins, by an admin's totals. */
export function countsIn(
  totals: readonly CellTotal[],
  box: Bounds,
): CellCount[] {
  const touches = (cell: string): boolean =>
    boundsOverlap(box, cellBounds(cell));
  return totals
    .filter(({ id }) => touches(id))
    .flatMap(cellCountsOf)
    .filter(({ cell }) => touches(cell));
}

export function tokensOf(counts: readonly CellCount[]): string[] {
  return counts.map(({ cell }) => cellToken(cell)).sort();
}

/** A box's cells, or null where it is so wide that all pins are read. */
export function cellsToRead(box: Bounds): string[] | null {
  return countCellsIn(box) <= MAX_LISTED_CELLS ? cellsIn(box) : null;
}

export function readPins(
  view: AppView,
  cells: string[] | null,
): readonly Pin[] {
  return cells ? view.at("pins", cells) : view.all("pins");
}

export function pinsIn(view: AppView, box: Bounds): Pin[] {
  return readPins(view, cellsToRead(box)).filter((pin) => isInBounds(box, pin));
}
