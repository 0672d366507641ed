import type { Bounds, LatLng } from "@hailstep/geo";

/** The doors that something stands for, and how many of them to point out. */
export type Weight = { count: number; flagged: number };
export type Weigh<Item> = (item: Item) => Weight;

/** Some items, placed at their mean. `only` is set where there is just one. */
export type Group<Item> = Weight & LatLng & Bounds & { only: Item | null };

export function groupOf<Item extends LatLng>(
  only: Item,
  { count, flagged }: Weight,
): Group<Item> {
  const { lat, lng } = only;
  return {
    count,
    flagged,
    lat,
    lng,
    south: lat,
    west: lng,
    north: lat,
    east: lng,
    only,
  };
}

export function joined<Item>(parts: Group<Item>[]): Group<Item> | undefined {
  const first = parts[0];
  if (!first || parts.length === 1) return first;
  let { south, west, north, east } = first;
  let count = 0;
  let flagged = 0;
  let lat = 0;
  let lng = 0;
  for (const part of parts) {
    count += part.count;
    flagged += part.flagged;
    lat += part.lat * part.count;
    lng += part.lng * part.count;
    if (part.south < south) south = part.south;
    if (part.west < west) west = part.west;
    if (part.north > north) north = part.north;
    if (part.east > east) east = part.east;
  }
  lat /= count;
  lng /= count;
  return { count, flagged, lat, lng, south, west, north, east, only: null };
}
