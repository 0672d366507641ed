import {
  METRES_PER_MILE,
  boundsAround,
  haversineMiles,
  isInBounds,
} from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import type { House } from "./AddressCell";

/** An address point farther off than this belongs to another roof. */
const ROOF_MILES = 30 / METRES_PER_MILE;

export function nearestWithin<Place extends LatLng>(
  places: readonly Place[],
  point: LatLng,
  miles: number,
): Place | undefined {
  const box = boundsAround(point, miles);
  let nearest: Place | undefined;
  let least = miles;
  for (const place of places) {
    if (!isInBounds(box, place)) continue;
    const distance = haversineMiles(point, place);
    if (distance < least) [nearest, least] = [place, distance];
  }
  return nearest;
}

/** The box that `houseAt` looks in. */
export function roofBounds(point: LatLng): Bounds {
  return boundsAround(point, ROOF_MILES);
}

/** The nearest address point, if it is near enough to be this roof. */
export function houseAt(
  houses: readonly House[],
  point: LatLng,
): House | undefined {
  return nearestWithin(houses, point, ROOF_MILES);
}
