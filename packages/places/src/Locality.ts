import { haversineMiles } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import timeZoneAt from "@photostructure/tz-lookup";
import { minBy, uniqBy } from "es-toolkit";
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

/** The towns in a box. Past `most`, they are thinned out evenly. */
export function townsIn(box: Bounds, most = Infinity): Town[] {
  const { towns, index } = townList();
  const { south, west, north, east } = box;
  const inside = index
    .search(west, south, east, north)
    .map((at) => towns[at] as Town);
  if (inside.length <= most) return inside;
  const across = Math.floor(Math.sqrt(most));
  return uniqBy(
    inside,
    ({ lat, lng }) =>
      Math.floor(((lat - south) / (north - south)) * across) * across +
      Math.floor(((lng - west) / (east - west)) * across),
  ).slice(0, most);
}
