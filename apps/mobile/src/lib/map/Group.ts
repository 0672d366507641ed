import type { Bounds, LatLng } from "@hailstep/geo";

/** The doors that something stands for, and how many of them to point out. */
export type Weight = { count: number; flagged: number };

/** Some items, placed at their mean. `only` is set where there is just one. */
export type Group<Item> = Weight & LatLng & Bounds & { only: Item | null };

export function groupOf<Item extends LatLng>(
  only: Item,
  { count, flagged }: Weight,
): Group<Item> | null {
  if (count === 0) return null;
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

export function joined<Item>(
  a: Group<Item> | null,
  b: Group<Item> | null,
): Group<Item> | null {
  if (!a || !b) return a ?? b;
  const count = a.count + b.count;
  return {
    count,
    flagged: a.flagged + b.flagged,
    lat: (a.lat * a.count + b.lat * b.count) / count,
    lng: (a.lng * a.count + b.lng * b.count) / count,
    south: a.south < b.south ? a.south : b.south,
    west: a.west < b.west ? a.west : b.west,
    north: a.north > b.north ? a.north : b.north,
    east: a.east > b.east ? a.east : b.east,
    only: null,
  };
}
