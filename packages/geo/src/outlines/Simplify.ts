import { simplify } from "@turf/simplify";
import { boundsOfPoints } from "../Bounds";
import { partsOf, toLatLng } from "../Geometry";
import type { Area, Ring } from "../Geometry";
import { untangleArea } from "./Clipping";
import { crossingOf } from "./Crossing";
import { hasStrayHole } from "./Inside";
import { areaOfParts } from "./Shapes";
import { countCorners } from "./Size";

/** About a metre. */
const FINEST_DEGREES = 1e-5;

/** The longer side of a ring's box, in degrees. */
export function spanOf(ring: Ring): number {
  const { south, west, north, east } = boundsOfPoints(ring.map(toLatLng));
  return Math.max(north - south, east - west);
}

/** A line without the corners that move it by less than `tolerance` degrees. */
export function simplifyLine(coordinates: Ring, tolerance: number): Ring {
  const line = { type: "LineString" as const, coordinates };
  return simplify(line, { tolerance, highQuality: true }).coordinates;
}

/** Parts and holes too small to show at this tolerance are dropped. */
export function coarsened(area: Area, tolerance: number): Area | null {
  const isRing = (ring: Ring = []): boolean => ring.length > 3;
  return areaOfParts(
    partsOf(area)
      .map((rings) => rings.map((ring) => simplifyLine(ring, tolerance)))
      .filter(([outer]) => isRing(outer))
      .map((rings) => rings.filter(isRing)),
  );
}

/** The area with at most this many corners, moved as little as that takes. */
export function simplifyArea(area: Area, mostCorners: number): Area {
  let result = area;
  let tolerance = FINEST_DEGREES;
  while (countCorners(result) > mostCorners) {
    const next = coarsened(area, tolerance);
    if (!next) break;
    // Cutting corners can make edges cross that did not.
    const isTangled =
      countCorners(next) <= mostCorners &&
      (crossingOf(next) !== null || hasStrayHole(next));
    result = isTangled ? (untangleArea(next) ?? next) : next;
    tolerance *= 2;
  }
  return result;
}
