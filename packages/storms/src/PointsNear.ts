import {
  MILES_PER_DEGREE,
  RADIANS,
  boundsOfPoints,
  centreOf,
  distanceMiles,
  edgesOf,
  haversineMiles,
  insideTest,
  isInBounds,
  padBounds,
  partsOf,
} from "@hailstep/geo";
import type { Edge, LatLng } from "@hailstep/geo";
import { partition } from "es-toolkit";
import type { Signal } from "./Signal";

export type NearPoint<Point> = { point: Point; miles: number };

/** Up to this many points or edges, narrowing costs more than it saves. */
const FEW = 8;

/** Room for the difference between the flat map and the sphere. */
const generously = (miles: number): number => miles * 1.01 + 0.02;

function flatMiles({ lat, lng }: LatLng, squeeze: number, edge: Edge): number {
  const x = (edge[0][0] - lng) * squeeze;
  const y = edge[0][1] - lat;
  const dx = (edge[1][0] - lng) * squeeze - x;
  const dy = edge[1][1] - lat - y;
  const foot = -(x * dx + y * dy) / (dx * dx + dy * dy);
  const along = foot > 1 ? 1 : foot > 0 ? foot : 0;
  const east = x + along * dx;
  const north = y + along * dy;
  return Math.sqrt(east * east + north * north) * MILES_PER_DEGREE;
}

/**
 * The edges that can be the nearest to some point within `radius` of `centre`.
 * None, where no such point has an edge within `within`.
 */
function narrow(
  edges: Edge[],
  centre: LatLng,
  radius: number,
  within: number,
): Edge[] {
  const squeeze = Math.cos(centre.lat * RADIANS);
  let least = Infinity;
  const distances = edges.map((edge) => {
    const miles = flatMiles(centre, squeeze, edge);
    if (miles < least) least = miles;
    return miles;
  });
  if (least > generously(within + radius)) return [];
  const most = generously(least + 2 * radius);
  return edges.filter((_, index) => (distances[index] as number) <= most);
}

/** Halves the points again and again, each half keeping only its own edges. */
function measureToEdges<Point extends LatLng>(
  points: Point[],
  all: Edge[],
  within: number,
): NearPoint<Point>[] {
  const box = boundsOfPoints(points);
  const centre = centreOf(box);
  const radius = haversineMiles(centre, { lat: box.south, lng: box.west });
  const edges = narrow(all, centre, radius, within);
  if (edges.length === 0) return [];

  if (points.length > FEW && edges.length > FEW && radius > 0.01) {
    const axis = box.north - box.south > box.east - box.west ? "lat" : "lng";
    return partition(points, (point) => point[axis] < centre[axis]).flatMap(
      (half) => measureToEdges(half, edges, within),
    );
  }
  return points.map((point) => {
    // A ring of two corners encloses nothing, so only its edge is measured.
    const coordinates = narrow(edges, point, 0, Infinity);
    const miles = distanceMiles(point, { type: "Polygon", coordinates });
    return { point, miles };
  });
}

function measure<Point extends LatLng>(
  { kind, geometry }: Signal,
  points: Point[],
  within: number,
): NearPoint<Point>[] {
  if (geometry.type === "Point" || kind !== "radar" || points.length <= FEW) {
    return points.map((point) => ({
      point,
      miles: distanceMiles(point, geometry),
    }));
  }
  const [inside, outside] = partition(points, insideTest(geometry));
  const found = inside.map((point) => ({ point, miles: 0 }));
  if (within === 0 || outside.length === 0) return found;
  const edges = partsOf(geometry).flat().flatMap(edgesOf);
  return found.concat(measureToEdges(outside, edges, within));
}

/** The points within `within` miles of a signal, as `distanceMiles` has it. */
export function pointsNear<Point extends LatLng>(
  signal: Signal,
  points: readonly Point[],
  within: number,
): NearPoint<Point>[] {
  const box = padBounds(signal.bounds, within);
  const candidates = points.filter((point) => isInBounds(box, point));
  return measure(signal, candidates, within).filter(
    ({ miles }) => miles <= within,
  );
}
