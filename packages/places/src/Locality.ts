import { haversineMiles } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import timeZoneAt from "@photostructure/tz-lookup";
import { minBy } from "es-toolkit";
import { labelOf, townList } from "./TownList";
import type { Town } from "./TownList";

const FARTHEST_MILES = 60;

/** The nearest American town, if one is near, and the local time zone. */
export function localityOf(point: LatLng): {
  place: string | null;
  timeZone: string;
} {
  const { towns, index } = townList();
  // The index measures in degrees, which favours north and south.
  const town = minBy(
    index.neighbors(point.lng, point.lat, 4).map((at) => towns[at] as Town),
    (near) => haversineMiles(point, near),
  );
  const isNear = town?.state && haversineMiles(point, town) <= FARTHEST_MILES;
  return {
    place: isNear ? labelOf(town) : null,
    timeZone: timeZoneAt(point.lat, point.lng),
  };
}

export function townsIn({ south, west, north, east }: Bounds): Town[] {
  const { towns, index } = townList();
  return index.search(west, south, east, north).map((at) => towns[at] as Town);
}
