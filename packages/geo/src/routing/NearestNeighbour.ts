import { haversineMiles } from "../Distance";
import type { LatLng } from "../Geometry";

/** Indexes into `stops`, going each time to the nearest one left. */
export function nearestNeighbourOrder(
  start: LatLng,
  stops: readonly LatLng[],
): number[] {
  const left = new Map(stops.entries());
  const order: number[] = [];
  let here = start;
  while (left.size > 0) {
    let next = -1;
    let least = Infinity;
    left.forEach((stop, index) => {
      const miles = haversineMiles(here, stop);
      if (next < 0 || miles < least) {
        next = index;
        least = miles;
      }
    });
    order.push(next);
    here = stops[next] as LatLng;
    left.delete(next);
  }
  return order;
}
