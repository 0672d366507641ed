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
  for (const cell of grids.flatMap(({ cells }) => cells)) {
    left.set(cell[0], Math.max(cell[1], left.get(cell[0]) ?? 0));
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
        if (level === undefined) continue;
        const wraps = Math.abs((next % columns) - (index % columns)) > 1;
        if (wraps) continue;
        cluster.set(next, level);
        left.delete(next);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Traced steps are all half a cell or a whole one, so equal steps run straight on. */
function withoutStraightCorners(ring: Ring): Ring {
  const corners = ring.filter((at, index) => {
    const before = ring[index - 1];
    const after = (ring[index + 1] ?? ring[1]) as Position;
    return (
      before &&
      (before[0] + after[0] !== 2 * at[0] || before[1] + after[1] !== 2 * at[1])
    );
  });
  return corners.concat(corners.slice(0, 1));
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

  const onEarth = (at: Position): Position => [
    round(west + (left + at[0] - 0.5) * step, 5),
    round(north - (top + at[1] - 0.5) * step, 5),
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
