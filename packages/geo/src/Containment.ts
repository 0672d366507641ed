import { partsOf } from "./Geometry";
import type { Area, LatLng, Position, Ring } from "./Geometry";

function ringContains(ring: Ring, { lat, lng }: LatLng): boolean {
  let inside = false;
  let from = ring[ring.length - 1] as Position;
  for (let index = 0; index < ring.length; index++) {
    const to = ring[index] as Position;
    if (
      from[1] > lat !== to[1] > lat &&
      lng < from[0] + ((lat - from[1]) * (to[0] - from[0])) / (to[1] - from[1])
    ) {
      inside = !inside;
    }
    from = to;
  }
  return inside;
}

/** Whether a point lies in an area. A hole counts as outside. */
export function contains(area: Area, point: LatLng): boolean {
  return partsOf(area).some((rings) =>
    rings.every((ring, index) => ringContains(ring, point) === (index === 0)),
  );
}
