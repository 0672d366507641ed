import Flatbush from "flatbush";
import type { Position, Ring } from "../Geometry";

export type Edge = [from: Position, to: Position];

/** A ring's edges, whether or not it repeats its first corner. */
export function edgesOf(ring: Ring): Edge[] {
  return ring
    .map((from, at): Edge => [from, ring[(at + 1) % ring.length] as Position])
    .filter(([from, to]) => from[0] !== to[0] || from[1] !== to[1]);
}

/** 1 to the left of the edge, -1 to its right, and 0 on its line. */
export function sideOf([from, to]: Edge, at: Position): number {
  return Math.sign(
    (to[0] - from[0]) * (at[1] - from[1]) -
      (to[1] - from[1]) * (at[0] - from[0]),
  );
}

function boxOf([from, to]: Edge): [number, number, number, number] {
  return [
    Math.min(from[0], to[0]),
    Math.min(from[1], to[1]),
    Math.max(from[0], to[0]),
    Math.max(from[1], to[1]),
  ];
}

/** Finds the edges whose boxes meet the box that has this diagonal. */
export function edgeFinder(edges: Edge[]): (diagonal: Edge) => Edge[] {
  if (edges.length === 0) return () => [];
  const index = new Flatbush(edges.length);
  edges.forEach((edge) => index.add(...boxOf(edge)));
  index.finish();
  return (diagonal) =>
    index.search(...boxOf(diagonal)).map((at) => edges[at] as Edge);
}
