import type { CellCount } from "@hailstep/domain";
import { boundsOf, cellBounds, insideTest, lieFinder } from "@hailstep/geo";
import type { Area, Bounds } from "@hailstep/geo";
import { groupBy, sumBy } from "es-toolkit";
import { useMemo } from "react";
import { useCellRows, useRows } from "..";
import type { MapDot } from "../../lib/map/Hits";
import { MapColours } from "../../lib/map/Marks";
import { countsIn } from "../../lib/pins/PinsIn";

const MAX_CELLS_LOADED = 90;
const MAX_PINS_LOADED = 6000;

const pinsOf = (cells: readonly CellCount[]): number =>
  sumBy(cells, ({ pins }) => pins);

/** None, where they are too many to fetch for a glance. */
function loadable(cells: readonly CellCount[]): string[] {
  const isFew =
    cells.length <= MAX_CELLS_LOADED && pinsOf(cells) <= MAX_PINS_LOADED;
  return isFew ? cells.map(({ cell }) => cell).sort() : [];
}

/** Whole cells are counted from their totals, so only those on the edge are fetched. */
export function usePinCount(area: Area | null): {
  count: number;
  isExact: boolean;
} {
  const { rows: totals } = useRows("cellTotals");
  const { inside, across } = useMemo(() => {
    const lieOf = lieFinder(area);
    const near = area ? countsIn(totals, boundsOf(area)) : [];
    const { inside = [], across = [] } = groupBy(near, ({ cell }) =>
      lieOf(cellBounds(cell)),
    );
    return { inside, across };
  }, [area, totals]);
  const { rows } = useCellRows("pins", loadable(across));

  return useMemo(() => {
    if (!area) return { count: 0, isExact: true };
    const isInside = insideTest(area);
    const isExact = rows.length === pinsOf(across);
    const onEdge = isExact
      ? rows.filter(isInside).length
      : pinsOf(across.filter(isInside));
    return { count: pinsOf(inside) + onEdge, isExact };
  }, [area, inside, across, rows]);
}

/** A dot for each pin in view, or from further out, for each cell with pins. */
export function usePinDots(box: Bounds | null): MapDot[] {
  const { rows: totals } = useRows("cellTotals");
  const near = useMemo(() => (box ? countsIn(totals, box) : []), [totals, box]);
  const { rows } = useCellRows("pins", loadable(near));
  return useMemo(() => {
    const places =
      rows.length > 0 ? rows : near.map((at) => ({ ...at, id: at.cell }));
    return places.map(({ id, lat, lng }) => ({
      id,
      lat,
      lng,
      colour: MapColours.white,
    }));
  }, [rows, near]);
}
