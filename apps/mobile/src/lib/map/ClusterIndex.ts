import type { Bounds, LatLng } from "@hailstep/geo";
import { quadtree } from "d3-quadtree";
import type { QuadtreeInternalNode, QuadtreeLeaf } from "d3-quadtree";
import { groupOf, joined } from "./Group";
import type { Group, Weigh } from "./Group";
import { toWorld } from "./Viewport";
import type { XY } from "./Viewport";

type Entry<Item> = XY & { item: Item };
type Leaf<Item> = QuadtreeLeaf<Entry<Item>>;
type Square<Item> = (QuadtreeInternalNode<Entry<Item>> | Leaf<Item>) & {
  sum?: Group<Item>;
  summedBy?: Weigh<Item>;
};

const [SOUTH, NORTH, WEST, EAST] = [1, 2, 4, 8];

/** A leaf holds all the items at one exact place. */
function singlesOf<Item extends LatLng>(
  first: Leaf<Item>,
  weigh: Weigh<Item>,
): Group<Item>[] {
  const singles: Group<Item>[] = [];
  for (let leaf: Leaf<Item> | undefined = first; leaf; leaf = leaf.next) {
    const weight = weigh(leaf.data.item);
    if (weight.count > 0) singles.push(groupOf(leaf.data.item, weight));
  }
  return singles;
}

function sumOf<Item extends LatLng>(
  square: Square<Item>,
  weigh: Weigh<Item>,
): Group<Item> | undefined {
  if (square.summedBy === weigh) return square.sum;
  const parts = square.length ? [] : singlesOf(square, weigh);
  for (let quarter = 0; square.length && quarter < 4; quarter++) {
    const child = square[quarter];
    const part = child && sumOf(child, weigh);
    if (part) parts.push(part);
  }
  square.summedBy = weigh;
  square.sum = joined(parts);
  return square.sum;
}

/**
 * Items in a quadtree whose squares remember their sums. A changed item clears
 * only the sums above it, and a changed filter leaves the tree as it is.
 */
export class ClusterIndex<Item extends LatLng> {
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly tree = quadtree<Entry<Item>>()
    .x(({ x }) => x)
    .y(({ y }) => y)
    .cover(0, 0);

  /** Adds, replaces or, given null, removes an item. */
  put(id: string, item: Item | null): void {
    const held = this.entries.get(id);
    if (held) {
      if (held.item === item) return;
      this.clearSumsAbove(held);
      if (item?.lat === held.item.lat && item.lng === held.item.lng) {
        held.item = item;
        return;
      }
      this.tree.remove(held);
      this.entries.delete(id);
      // Another item at that very place may now head its leaf, with an old sum.
      this.clearSumsAbove(held);
    }
    if (!item) return;
    const { x, y } = toWorld(item);
    const entry = { x: x % 1, y, item };
    this.entries.set(id, entry);
    this.tree.add(entry);
    this.clearSumsAbove(entry);
  }

  /**
   * Just what is in a box, by squares that are 2^-depth of the world wide. It
   * stops looking once it has found more than `most`.
   */
  groupsIn(
    box: Bounds,
    depth: number,
    weigh: Weigh<Item>,
    most = Infinity,
  ): Group<Item>[] {
    const { south, west, north, east } = box;

    /** `edges` are those of the box that the square above this one crosses. */
    function collect(
      square: Square<Item>,
      edges: number,
      left: number,
      into: Group<Item>[],
    ): void {
      const sum = square.summedBy === weigh ? square.sum : sumOf(square, weigh);
      if (!sum) return;
      if (edges & SOUTH) {
        if (sum.south >= south) edges ^= SOUTH;
        else if (sum.north < south) return;
      }
      if (edges & NORTH) {
        if (sum.north <= north) edges ^= NORTH;
        else if (sum.south > north) return;
      }
      if (edges & WEST) {
        if (sum.west >= west) edges ^= WEST;
        else if (sum.east < west) return;
      }
      if (edges & EAST) {
        if (sum.east <= east) edges ^= EAST;
        else if (sum.west > east) return;
      }
      if (!edges && (left <= 0 || sum.only)) {
        into.push(sum);
      } else if (!square.length) {
        into.push(...(left === Infinity ? singlesOf(square, weigh) : [sum]));
      } else if (into.length <= most) {
        const parts = left === 0 ? [] : into;
        if (square[0]) collect(square[0], edges, left - 1, parts);
        if (square[1]) collect(square[1], edges, left - 1, parts);
        if (square[2]) collect(square[2], edges, left - 1, parts);
        if (square[3]) collect(square[3], edges, left - 1, parts);
        const part = left === 0 && joined(parts);
        if (part) into.push(part);
      }
    }

    const groups: Group<Item>[] = [];
    if (this.entries.size > 0) {
      collect(this.tree.root(), SOUTH | NORTH | WEST | EAST, depth, groups);
    }
    return groups;
  }

  itemsIn(box: Bounds, weigh: Weigh<Item>): Item[] {
    return this.groupsIn(box, Infinity, weigh).flatMap((it) => it.only ?? []);
  }

  private clearSumsAbove({ x, y }: XY): void {
    let square: Square<Item> | undefined = this.tree.root();
    while (square) {
      square.summedBy = undefined;
      const quarter: number = (y >= 0.5 ? 2 : 0) + (x >= 0.5 ? 1 : 0);
      square = square.length ? square[quarter] : undefined;
      x = (x * 2) % 1;
      y = (y * 2) % 1;
    }
  }
}
