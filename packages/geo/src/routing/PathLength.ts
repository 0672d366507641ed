import { haversineMiles } from "../Distance";
import type { LatLng } from "../Geometry";

/** Straight-line miles from `start` through each stop in turn. */
export function pathMiles(start: LatLng, stops: readonly LatLng[]): number {
  return stops.reduce(
    (miles, stop, index) =>
      miles + haversineMiles(stops[index - 1] ?? start, stop),
    0,
  );
}

/** The stops at these indexes. */
export function inOrder<Stop>(
  stops: readonly Stop[],
  order: readonly number[],
): Stop[] {
  return order.map((index) => stops[index] as Stop);
}
