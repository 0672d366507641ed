import { boundsOf, padBounds } from "../Bounds";
import { RADIANS } from "../Distance";
import { partsOf, toPosition } from "../Geometry";
import type { Area, LatLng, Position, Ring } from "../Geometry";
import { clipArea } from "./Clipping";
import { insideTest } from "./Inside";
import { boxArea } from "./Shapes";

/** A position's longitude or its latitude. */
type Axis = 0 | 1;

const BISECTIONS = 20;
const SIDES = [
  ["west", "east"],
  ["south", "north"],
] as const;

/** In square degrees, by the trapezoid under each edge as far as the cut. */
function ringSizeBefore(ring: Ring, axis: Axis, cut: number): number {
  const across = axis === 0 ? 1 : 0;
  let size = 0;
  let from = ring[ring.length - 1] as Position;
  for (const to of ring) {
    const start = Math.min(from[axis], cut);
    const end = Math.min(to[axis], cut);
    if (start !== end) {
      const share = ((start + end) / 2 - from[axis]) / (to[axis] - from[axis]);
      const height = from[across] + share * (to[across] - from[across]);
      size += (end - start) * height;
    }
    from = to;
  }
  return Math.abs(size);
}

function cutBySize(
  area: Area,
  axis: Axis,
  [low, high]: [number, number],
  share: number,
): number {
  const sizeBefore = (cut: number): number =>
    partsOf(area)
      .flatMap((rings) =>
        rings.map(
          (ring, at) => (at ? -1 : 1) * ringSizeBefore(ring, axis, cut),
        ),
      )
      .reduce((sum, size) => sum + size, 0);
  const wanted = sizeBefore(high) * share;
  for (let round = 0; round < BISECTIONS; round++) {
    const middle = (low + high) / 2;
    if (sizeBefore(middle) < wanted) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

function cutByCount(points: LatLng[], axis: Axis, share: number): number {
  const places = Float64Array.from(points, (at) => toPosition(at)[axis]).sort();
  const count = Math.round(places.length * share);
  return ((places[count - 1] as number) + (places[count] as number)) / 2;
}

/**
 * Cuts an area into compact shares by straight lines. They hold equally many of
 * `weights`, such as houses, where it has enough; else they are of equal size.
 */
export function splitArea(
  area: Area,
  parts: number,
  weights: readonly LatLng[] = [],
): Area[] {
  if (parts < 2) return [area];
  const box = boundsOf(area);
  const width = (box.east - box.west) * Math.cos(box.north * RADIANS);
  const axis = width > box.north - box.south ? 0 : 1;
  const [low, high] = SIDES[axis];
  const inside = weights.length > 0 ? weights.filter(insideTest(area)) : [];
  const first = Math.floor(parts / 2);
  const cut =
    inside.length >= parts
      ? cutByCount(inside, axis, first / parts)
      : cutBySize(area, axis, [box[low], box[high]], first / parts);

  const sharesUpTo = (side: string, count: number): Area[] => {
    const half = clipArea(area, boxArea({ ...padBounds(box, 1), [side]: cut }));
    return half ? splitArea(half, count, inside) : [];
  };
  return [...sharesUpTo(high, first), ...sharesUpTo(low, parts - first)];
}
