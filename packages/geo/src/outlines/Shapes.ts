import { polygonHull } from "d3-polygon";
import { boundsAround } from "../Bounds";
import type { Bounds } from "../Bounds";
import type { Area, LatLng, Polygon, Position, Ring } from "../Geometry";

export function closeRing(corners: readonly Position[]): Ring {
  return [...corners, ...corners.slice(0, 1)];
}

/** The simplest GeoJSON for these parts, or null for none. */
export function areaOfParts(parts: Ring[][]): Area | null {
  const [first] = parts;
  if (!first) return null;
  return parts.length === 1
    ? { type: "Polygon", coordinates: first }
    : { type: "MultiPolygon", coordinates: parts };
}

export function cornersOfBox({ south, west, north, east }: Bounds): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

export function boxArea(box: Bounds): Polygon {
  return { type: "Polygon", coordinates: [closeRing(cornersOfBox(box))] };
}

/** A convex outline that passes at least `miles` from each of these points. */
export function outlineAround(
  points: readonly LatLng[],
  miles: number,
): Polygon {
  const corners = points.flatMap((at) => cornersOfBox(boundsAround(at, miles)));
  return {
    type: "Polygon",
    coordinates: [closeRing(polygonHull(corners) ?? [])],
  };
}
