import { partsOf } from "../Geometry";
import type { Area, LatLng } from "../Geometry";
import { edgeFinder, edgesOf, sideOf } from "./Edges";
import type { Edge } from "./Edges";

function straddles([from, to]: Edge, line: Edge): boolean {
  return sideOf(line, from) * sideOf(line, to) < 0;
}

function meetingOf([a, b]: Edge, [c, d]: Edge): LatLng {
  const [east, north] = [d[0] - c[0], d[1] - c[1]];
  const share =
    ((c[0] - a[0]) * north - (c[1] - a[1]) * east) /
    ((b[0] - a[0]) * north - (b[1] - a[1]) * east);
  return {
    lng: a[0] + share * (b[0] - a[0]),
    lat: a[1] + share * (b[1] - a[1]),
  };
}

/**
 * A place where a part's outline crosses itself or one of its holes. Edges that
 * only touch, as surveyed boundaries' often do, are no crossing.
 */
export function crossingOf(area: Area): LatLng | null {
  for (const rings of partsOf(area)) {
    const edges = rings.flatMap(edgesOf);
    const near = edgeFinder(edges);
    for (const edge of edges) {
      const crossed = near(edge).find(
        (other) => straddles(edge, other) && straddles(other, edge),
      );
      if (crossed) return meetingOf(edge, crossed);
    }
  }
  return null;
}
