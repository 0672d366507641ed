import { areaOfParts } from "@hailstep/geo";
import type { Area, Position, Ring } from "@hailstep/geo";
import { contours } from "d3-contour";
import { round } from "es-toolkit";
import type { HailGrid } from "./HailGrid";

/** Cells that touch by a side or a corner: the level of each, by its index. */
export type Cluster = Map<number, number>;

/**
 * The clusters of the grids laid over each other. Each starts with the cell
 * that was hit first, which therefore stays its first as later hours are added.
 */
export function clustersOf(
  grids: readonly HailGrid[],
  columns: number,
): Cluster[] {
  const left = new Map<number, number>();
  for (const [index, level] of grids.flatMap(({ cells }) => cells)) {
    left.set(index, Math.max(level, left.get(index) ?? 0));
  }
  const steps = [-columns, 0, columns].flatMap((row) => [
    row - 1,
    row,
    row + 1,
  ]);

  const clusters: Cluster[] = [];
  for (const first of left) {
    const cluster: Cluster = new Map([first]);
    for (const index of cluster.keys()) {
      for (const step of steps) {
        const next = index + step;
        const level = left.get(next);
        const wraps = Math.abs((next % columns) - (index % columns)) > 1;
        if (level === undefined || wraps) continue;
        cluster.set(next, level);
        left.delete(next);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

function withoutStraightCorners(ring: Ring): Ring {
  const open = ring.slice(1);
  const corners = open.filter(([x, y], index) => {
    const before = open.at(index - 1) as Position;
    const after = open[(index + 1) % open.length] as Position;
    return (
      (x - before[0]) * (after[1] - y) !== (y - before[1]) * (after[0] - x)
    );
  });
  return [...corners, corners[0] as Position];
}

/** An outline that runs halfway between these cells' centres and all others'. */
export function outlineOf(
  cells: readonly number[],
  { north, west, step, columns }: HailGrid,
): Area {
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  for (const index of cells) {
    left = Math.min(left, index % columns);
    right = Math.max(right, index % columns);
    top = Math.min(top, Math.floor(index / columns));
    bottom = Math.max(bottom, Math.floor(index / columns));
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  const crop = new Array<number>(width * height).fill(0);
  for (const index of cells) {
    const row = Math.floor(index / columns) - top;
    crop[row * width + (index % columns) - left] = 1;
  }

  const onEarth = ([x, y]: Position): Position => [
    round(west + (left + x - 0.5) * step, 5),
    round(north - (top + y - 0.5) * step, 5),
  ];
  const traced = contours()
    .size([width, height])
    .smooth(false)
    .contour(crop, 1);
  const parts = (traced.coordinates as Ring[][]).map((rings) =>
    rings.map((ring) => withoutStraightCorners(ring).map(onEarth)),
  );
  return areaOfParts(parts) as Area;
}
