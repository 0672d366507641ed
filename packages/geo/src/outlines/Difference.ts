import { boundsOfPoints, centreOf } from "../Bounds";
import type { Bounds } from "../Bounds";
import { cellBounds, coverOf } from "../Cells";
import { partsOf, toLatLng } from "../Geometry";
import type { Area } from "../Geometry";
import { edgeFinder, edgesOf, sideOf } from "./Edges";
import type { Edge } from "./Edges";
import { insideTest } from "./Inside";
import { cornersOfBox } from "./Shapes";

type Lie = "inside" | "outside" | "across";

/** By ring, since the same edge bounds other ground once it is a hole's. */
function namedEdges(area: Area | null): Map<string, Edge> {
  const named = new Map<string, Edge>();
  (area ? partsOf(area) : []).forEach((rings, part) =>
    rings.forEach((ring, at) =>
      edgesOf(ring).forEach((edge) => named.set(`${part}/${at}/${edge}`, edge)),
    ),
  );
  return named;
}

/** Tells whether a box lies wholly in an area, wholly outside, or on its edge. */
export function lieFinder(area: Area | null): (box: Bounds) => Lie {
  if (!area) return () => "outside";
  const near = edgeFinder(partsOf(area).flat().flatMap(edgesOf));
  const isInside = insideTest(area);
  return (box) => {
    const corners = cornersOfBox(box);
    const isCut = near([
      [box.west, box.south],
      [box.east, box.north],
    ]).some((edge) => new Set(corners.map((at) => sideOf(edge, at))).size > 1);
    if (isCut) return "across";
    return isInside(centreOf(box)) ? "inside" : "outside";
  };
}

/**
 * At most `most` cells, of one size, that hold every point which is in one of
 * these areas and not in the other.
 */
export function cellsThatDiffer(
  before: Area | null,
  after: Area | null,
  most: number,
): string[] {
  const [old, next] = [namedEdges(before), namedEdges(after)];
  const moved = [...old, ...next]
    .filter(([name]) => !(old.has(name) && next.has(name)))
    .flatMap(([, edge]) => edge.map(toLatLng));
  if (moved.length === 0) return [];

  const lieBefore = lieFinder(before);
  const lieAfter = lieFinder(after);
  return coverOf(boundsOfPoints(moved), most).filter((cell) => {
    const box = cellBounds(cell);
    const lie = lieBefore(box);
    return lie === "across" || lie !== lieAfter(box);
  });
}
