import { contains } from "./Containment";
import { partsOf, toLatLng, toPosition } from "./Geometry";
import type { Geometry, LatLng, Position } from "./Geometry";

export const EARTH_RADIUS_MILES = 3958.8;
export const RADIANS = Math.PI / 180;
export const MILES_PER_DEGREE = EARTH_RADIUS_MILES * RADIANS;
export const METRES_PER_MILE = 1609.344;
export const FEET_PER_MILE = 5280;

export function haversineMiles(a: LatLng, b: LatLng): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const h =
    north * north +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(h)));
}

type Vector = { x: number; y: number; z: number };

function toVector(at: Position): Vector {
  const radius = Math.cos(at[1] * RADIANS);
  return {
    x: radius * Math.cos(at[0] * RADIANS),
    y: radius * Math.sin(at[0] * RADIANS),
    z: Math.sin(at[1] * RADIANS),
  };
}

function chordSquared(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return x * x + y * y + z * z;
}

/** The squared chord from `p` to its foot on the arc, if the foot is on it. */
function chordSquaredToArc(p: Vector, a: Vector, b: Vector): number {
  // Crossing with b − a, not b, keeps the precision of edges a few feet long.
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dz = b.z - a.z;
  const nx = a.y * dz - a.z * dy;
  const ny = a.z * dx - a.x * dz;
  const nz = a.x * dy - a.y * dx;
  const tx = ny * p.z - nz * p.y;
  const ty = nz * p.x - nx * p.z;
  const tz = nx * p.y - ny * p.x;
  const isBetween =
    a.x * tx + a.y * ty + a.z * tz < 0 && b.x * tx + b.y * ty + b.z * tz > 0;
  if (!isBetween) return Infinity;
  const height = p.x * nx + p.y * ny + p.z * nz;
  const sineSquared = (height * height) / (nx * nx + ny * ny + nz * nz);
  return (2 * sineSquared) / (1 + Math.sqrt(Math.max(0, 1 - sineSquared)));
}

/**
 * Miles from a pin to a point, or to an area's nearest edge taken as a
 * great-circle arc. Inside an area it is 0.
 */
export function distanceMiles(pin: LatLng, geometry: Geometry): number {
  if (geometry.type === "Point") {
    return haversineMiles(pin, toLatLng(geometry.coordinates));
  }
  if (contains(geometry, pin)) return 0;

  const p = toVector(toPosition(pin));
  let nearest = Infinity;
  for (const ring of partsOf(geometry).flat()) {
    let from = toVector(ring[ring.length - 1] as Position);
    for (const corner of ring) {
      const to = toVector(corner);
      nearest = Math.min(
        nearest,
        chordSquared(p, to),
        chordSquaredToArc(p, from, to),
      );
      from = to;
    }
  }
  return (
    2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(nearest) / 2))
  );
}
