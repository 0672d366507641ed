import { boundsOfPoints, isInBounds } from "../Bounds";
import { partsOf, toLatLng } from "../Geometry";
import type { Area, LatLng, Ring } from "../Geometry";
import { edgesOf } from "./Edges";
import type { Edge } from "./Edges";

type Test = (point: LatLng) => boolean;

const MAX_BANDS = 256;

/** Files edges by band of latitude, so that a point meets only its own band's. */
function ringTest(ring: Ring): Test {
  const box = boundsOfPoints(ring.map(toLatLng));
  const scale = Math.min(ring.length, MAX_BANDS) / (box.north - box.south || 1);
  const bandOf = (lat: number): number => Math.floor((lat - box.south) * scale);
  const bands: Edge[][] = [];
  for (const edge of edgesOf(ring)) {
    const ends = [bandOf(edge[0][1]), bandOf(edge[1][1])];
    const last = Math.max(...ends);
    for (let band = Math.min(...ends); band <= last; band++) {
      (bands[band] ??= []).push(edge);
    }
  }

  return (point) => {
    if (!isInBounds(box, point)) return false;
    const { lat, lng } = point;
    const edges = bands[bandOf(lat)] ?? [];
    let crossings = 0;
    for (let at = 0; at < edges.length; at++) {
      const { 0: a, 1: b } = edges[at] as Edge;
      if (a[1] > lat === b[1] > lat) continue;
      if (lng < a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) {
        crossings++;
      }
    }
    return crossings % 2 === 1;
  };
}

/** `contains`, prepared once for many points. */
export function insideTest(area: Area): Test {
  const parts = partsOf(area).map((rings) => rings.map(ringTest));
  const [only, ...others] = parts.flat();
  if (only && others.length === 0) return only;
  return (point) =>
    parts.some((rings) =>
      rings.every((isIn, at) => isIn(point) === (at === 0)),
    );
}

/** Whether a hole lies wholly outside the ring that it should be cut from. */
export function hasStrayHole(area: Area): boolean {
  return partsOf(area).some(([outer, ...holes]) => {
    if (!outer || holes.length === 0) return false;
    const isInside = ringTest(outer);
    return holes.some((hole) => !hole.map(toLatLng).some(isInside));
  });
}
