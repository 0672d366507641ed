import type { LatLng } from "@hailstep/geo";
import { compact, sumBy } from "es-toolkit";
import type { ClusterIndex } from "./ClusterIndex";
import { joined } from "./Group";
import type { Group, Weigh } from "./Group";
import { isAtRoofs, worldWidth } from "./Viewport";
import type { Viewport } from "./Viewport";

/** The pins' share of a surface's markers. The rest are for the weather. */
export const MAX_PIN_MARKERS = 240;
/** In points, at the usual text size: a cluster's least square, and the gap. */
const SQUARE = 68;
const GAP = 52;

/** Puts each item with the first before it that lies within `gap` points. */
export function gather<Item extends LatLng>(
  items: readonly Item[],
  { bounds, width, height }: Viewport,
  gap: number,
): [Item, ...Item[]][] {
  const across = (gap * (bounds.east - bounds.west)) / width;
  const down = (gap * (bounds.north - bounds.south)) / height;
  const heaps: [Item, ...Item[]][] = [];
  const firsts: Item[] = [];
  for (const item of items) {
    const { lat, lng } = item;
    let at = 0;
    for (let first = firsts[0]; first; first = firsts[++at]) {
      const isLevel = first.lat - lat < down && lat - first.lat < down;
      if (isLevel && first.lng - lng < across && lng - first.lng < across)
        break;
    }
    if (heaps[at]?.push(item)) continue;
    heaps.push([item]);
    firsts.push(item);
  }
  return heaps;
}

/** The side of squares of which a view touches `most` at most. */
export function sideFor(
  most: number,
  { width, height }: Viewport,
  least: number,
): number {
  let side = least;
  while ((width / side + 2) * (height / side + 2) > most) side *= 1.1;
  return side;
}

/** Each pin by itself among the roofs, and clusters from farther out. */
export function clustersIn<Item extends LatLng>(
  index: ClusterIndex<Item>,
  viewport: Viewport,
  weigh: Weigh<Item>,
  textGrowth = 1,
): Group<Item>[] {
  const { bounds } = viewport;
  if (isAtRoofs(viewport)) {
    const pins = index.groupsIn(bounds, Infinity, weigh, MAX_PIN_MARKERS);
    if (sumBy(pins, ({ count }) => count) <= MAX_PIN_MARKERS) return pins;
  }
  const side = sideFor(MAX_PIN_MARKERS, viewport, SQUARE * textGrowth);
  const depth = Math.floor(Math.log2(worldWidth(viewport) / side));
  const groups = index.groupsIn(bounds, depth, weigh);
  groups.sort((a, b) => b.count - a.count);
  return compact(gather(groups, viewport, GAP * textGrowth).map(joined));
}
