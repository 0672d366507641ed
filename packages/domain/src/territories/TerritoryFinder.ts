import {
  cellOf,
  contains,
  enclosingCells,
  insideTest,
  isInBounds,
} from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { memoize, sortBy } from "es-toolkit";
import type { View } from "../core";
import { outlineOf } from "./Territory";
import type { Territory } from "./Territory";

export type Placement = { territoryId: string | null; territoryIds: string[] };

/** Places points among these territories, the smallest first. */
export function territoryFinder(
  territories: readonly Territory[],
  prepare = insideTest,
): (point: LatLng) => Placement {
  const bySize = sortBy(territories, ["squareMiles", "id"]);
  const testOf = memoize((t: Territory) => prepare(outlineOf(t)));
  return (point) => {
    const territoryIds = bySize
      .filter((t) => isInBounds(t.bounds, point) && testOf(t)(point))
      .map(({ id }) => id);
    return { territoryId: territoryIds[0] ?? null, territoryIds };
  };
}

export function placementAt(view: View, point: LatLng): Placement {
  const near = enclosingCells(cellOf(point)).flatMap((cell) =>
    view.find("territories", cell),
  );
  // One point does not repay indexing an outline.
  return territoryFinder(near, (area) => (at) => contains(area, at))(point);
}
