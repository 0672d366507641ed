import { cellBounds, centreOf, haversineMiles } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { pointsUnder } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import { countBy, maxBy, partition, sumBy } from "es-toolkit";
import { isUnknocked } from "../pins";
import type { CellCount, Pin } from "../pins";

export type ScoredPin = { pin: Pin; score: number };
export type RatedCell = { cell: CellCount; score: number };
export type DoorCounts = Pick<CellCount, "pins" | "unknocked" | "customers">;

/** No two points in a map cell lie farther apart than this. */
export const CELL_SPAN_MILES = 0.9;

/** A door that has answered since the storm has been asked about it. */
export function isDueAKnock({ status, knocks }: Pin, stormAt: string): boolean {
  return status === "no_answer" || knocks.every(({ at }) => at < stormAt);
}

/**
 * The best doors for one route. Of equal scores, past customers go first, then
 * unknocked doors, then those nearest the best, which keeps the walk short.
 */
export function rankDoors(scored: readonly ScoredPin[], most: number): Pin[] {
  const worthOf = ({ pin, score }: ScoredPin): number =>
    score * 4 + Number(pin.wasCustomer) * 2 + Number(isUnknocked(pin));
  const best = maxBy(scored, worthOf)?.pin;
  if (!best) return [];
  // Only the doors that can make the cut are measured and sorted.
  const cut =
    Int16Array.from(scored, worthOf).sort()[scored.length - most] ?? 0;
  return scored
    .filter((door) => worthOf(door) >= cut)
    .map((door) => ({
      ...door,
      worth: worthOf(door),
      miles: haversineMiles(best, door.pin),
    }))
    .sort((a, b) => b.worth - a.worth || a.miles - b.miles)
    .slice(0, most)
    .map(({ pin }) => pin);
}

/** Of cells that were hit alike, those nearest `focus` go first. */
export function rankCells(
  rated: readonly RatedCell[],
  focus: LatLng,
): CellCount[] {
  return rated
    .map((it) => ({ ...it, away: haversineMiles(focus, it.cell) }))
    .sort((a, b) => b.score - a.score || a.away - b.away)
    .map(({ cell }) => cell);
}

/** The first of these cells, as far as it takes to hold this many pins. */
export function enoughCells(
  ranked: readonly CellCount[],
  wanted: number,
): CellCount[] {
  const cells: CellCount[] = [];
  let pins = 0;
  for (const count of ranked) {
    if (pins >= wanted) break;
    cells.push(count);
    pins += count.pins;
  }
  return cells;
}

/** The map cells that lie wholly under a storm, and those on its edge. */
export function cellsUnder(
  signals: readonly Signal[],
  cells: readonly CellCount[],
): { whole: CellCount[]; edge: CellCount[] } {
  const centres = cells.map((count) => ({
    ...centreOf(cellBounds(count.cell)),
    count,
  }));
  const near = pointsUnder(signals, centres, CELL_SPAN_MILES / 2).map(
    ({ count }) => count,
  );
  const corners = near.flatMap(({ cell }) => {
    const { south, west, north, east } = cellBounds(cell);
    return [south, north].flatMap((lat) =>
      [west, east].map((lng) => ({ lat, lng, cell })),
    );
  });
  const covered = countBy(pointsUnder(signals, corners), ({ cell }) => cell);
  const [whole, edge] = partition(near, ({ cell }) => covered[cell] === 4);
  return { whole, edge };
}

export function countDoors(
  cells: readonly DoorCounts[],
  pins: readonly Pin[],
): DoorCounts {
  return {
    pins: sumBy(cells, (cell) => cell.pins) + pins.length,
    unknocked:
      sumBy(cells, (cell) => cell.unknocked) + pins.filter(isUnknocked).length,
    customers:
      sumBy(cells, (cell) => cell.customers) +
      pins.filter((pin) => pin.wasCustomer).length,
  };
}
