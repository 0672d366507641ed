import { z } from "zod";
import { MILES_PER_DEGREE, RADIANS } from "./Distance";
import { partsOf, toLatLng } from "./Geometry";
import type { Geometry, LatLng } from "./Geometry";

export const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

/** A box in degrees that does not cross the antimeridian. */
export type Bounds = z.infer<typeof boundsSchema>;

export function boundsOfPoints(points: readonly LatLng[]): Bounds {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
    if (lng < box.west) box.west = lng;
    if (lng > box.east) box.east = lng;
  }
  return box;
}

export function boundsOf(geometry: Geometry): Bounds {
  const corners =
    geometry.type === "Point"
      ? [geometry.coordinates]
      : partsOf(geometry).flatMap((rings) => rings[0] ?? []);
  return boundsOfPoints(corners.map(toLatLng));
}

export function boxAround(boxes: readonly Bounds[]): Bounds {
  return boundsOfPoints(
    boxes.flatMap(({ south, west, north, east }) => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]),
  );
}

/** A box that holds everything within `miles` of the given one. */
export function padBounds(box: Bounds, miles: number): Bounds {
  const degrees = miles / MILES_PER_DEGREE;
  const south = Math.max(-90, box.south - degrees);
  const north = Math.min(90, box.north + degrees);
  const across = degrees / Math.cos(Math.max(-south, north) * RADIANS);
  return {
    south,
    north,
    west: Math.max(-180, box.west - across),
    east: Math.min(180, box.east + across),
  };
}

export function boundsAround(point: LatLng, miles: number): Bounds {
  return padBounds(boundsOfPoints([point]), miles);
}

export function centreOf(box: Bounds): LatLng {
  return { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
}

export function isInBounds(box: Bounds, { lat, lng }: LatLng): boolean {
  return (
    lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east
  );
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return (
    a.south <= b.north &&
    b.south <= a.north &&
    a.west <= b.east &&
    b.west <= a.east
  );
}
