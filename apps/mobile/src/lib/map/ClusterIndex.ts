import { boundsOverlap, isInBounds } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { quadtree } from "d3-quadtree";
import type { QuadtreeInternalNode, QuadtreeLeaf } from "d3-quadtree";
import { groupOf, joined } from "./Group";
import type { Group, Weight } from "./Group";
import { toWorld } from "./Viewport";
import type { XY } from "./Viewport";

type Entry<Item> = XY & { item: Item };
type Leaf<Item> = QuadtreeLeaf<Entry<Item>>;
type Node<Item> = QuadtreeInternalNode<Entry<Item>> | Leaf<Item>;

export type Weigh<Item> = (item: Item) => Weight;

function itemsOf<Item>(first: Leaf<Item>): Item[] {
  const items: Item[] = [];
  for (let leaf: Leaf<Item> | undefined = first; leaf; leaf = leaf.next) {
    items.push(leaf.data.item);
  }
  return items;
}

function encloses(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.west <= inner.west &&
    outer.north >= inner.north &&
    outer.east >= inner.east
  );
}

/**
 * Items in a quadtree whose squares remember their sums. A changed item clears
 * only the sums above it, and a changed filter none of the tree itself.
 */
export class ClusterIndex<Item extends LatLng> {
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly tree = quadtree<Entry<Item>>(
    [],
    ({ x }) => x,
    ({ y }) => y,
  ).cover(0, 0);
  private sums = new WeakMap<Node<Item>, Group<Item> | null>();
  private summedBy: Weigh<Item> | null = null;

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
    }
    if (!item) return;
    const { x, y } = toWorld(item);
    const entry = { x, y, item };
    this.entries.set(id, entry);
    this.tree.add(entry);
    this.clearSumsAbove(entry);
  }

  get(id: string): Item | undefined {
    return this.entries.get(id)?.item;
  }

  itemsIn(box: Bounds): Item[] {
    const from = toWorld({ lat: box.north, lng: box.west });
    const to = toWorld({ lat: box.south, lng: box.east });
    const found: Item[] = [];
    this.tree.visit((node, left, top, right, bottom) => {
      if (!node.length && isInBounds(box, node.data.item)) {
        itemsOf(node).forEach((item) => found.push(item));
      }
      return left > to.x || top > to.y || right < from.x || bottom < from.y;
    });
    return found;
  }

  /** The items in a box, by squares that are 2^-depth of the world wide. */
  groupsIn(box: Bounds, depth: number, weigh: Weigh<Item>): Group<Item>[] {
    if (weigh !== this.summedBy) this.sums = new WeakMap();
    this.summedBy = weigh;
    const groups: Group<Item>[] = [];

    const collect = (node: Node<Item> | undefined, left: number): void => {
      const sum = node && this.sumOf(node, weigh);
      if (!sum || !boundsOverlap(box, sum)) return;
      if (left > 0 && node.length) {
        node.forEach((child) => collect(child, left - 1));
        return;
      }
      const part = this.partIn(box, node, weigh);
      if (part) groups.push(part);
    };
    collect(this.tree.root(), depth);
    return groups;
  }

  private partIn(
    box: Bounds,
    node: Node<Item> | undefined,
    weigh: Weigh<Item>,
  ): Group<Item> | null {
    const sum = node && this.sumOf(node, weigh);
    if (!sum || !boundsOverlap(box, sum)) return null;
    if (!node.length || encloses(box, sum)) return sum;
    let part: Group<Item> | null = null;
    for (let quarter = 0; quarter < 4; quarter++) {
      part = joined(part, this.partIn(box, node[quarter], weigh));
    }
    return part;
  }

  private sumOf(node: Node<Item>, weigh: Weigh<Item>): Group<Item> | null {
    const known = this.sums.get(node);
    if (known !== undefined) return known;
    const parts = node.length
      ? node.map((child) => (child ? this.sumOf(child, weigh) : null))
      : itemsOf(node).map((item) => groupOf(item, weigh(item)));
    const sum = parts.reduce<Group<Item> | null>(joined, null);
    this.sums.set(node, sum);
    return sum;
  }

  private clearSumsAbove({ x, y }: XY): void {
    if (!this.summedBy) return;
    let node: Node<Item> | undefined = this.tree.root();
    for (let squares = 2; node; squares *= 2) {
      this.sums.delete(node);
      const quarter =
        2 * (Math.floor(y * squares) % 2) + (Math.floor(x * squares) % 2);
      node = node.length ? node[quarter] : undefined;
    }
  }
}
