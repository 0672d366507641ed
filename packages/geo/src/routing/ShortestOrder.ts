import type { LatLng } from "../Geometry";
import { nearestNeighbourOrder } from "./NearestNeighbour";
import { inOrder } from "./PathLength";
import { Walk } from "./Walk";

const KICKS_PER_STOP = 10;
const KICKS_PER_SLICE = 25;
/** A walk this little longer than the best is kept, as a way out of a rut. */
const SLACK = 1.02;

/** Whole numbers below a limit: the same ones on every run and every phone. */
function dice(): (limit: number) => number {
  let state = 1;
  return (limit) => {
    state = (state * 48271) % 0x7fffffff;
    return state % limit;
  };
}

/**
 * `shortestOrder` in slices of a few milliseconds, so that a screen can draw
 * between them. It is an iterated local search from nearest neighbour.
 */
export function* searchShortestOrder(
  start: LatLng,
  stops: readonly LatLng[],
): Generator<void, number[]> {
  const count = stops.length;
  const first = nearestNeighbourOrder(start, stops);
  if (count < 2) return first;

  const walk = new Walk(start, inOrder(stops, first));
  yield;
  walk.settle();
  let best = { path: walk.path, miles: walk.miles };
  const roll = dice();
  for (let kick = 1; kick <= count * KICKS_PER_STOP; kick++) {
    const { path, miles } = walk;
    const middle = 2 + roll(count - 1);
    walk.swap(
      1 + roll(middle - 1),
      middle,
      middle + 1 + roll(count + 1 - middle),
    );
    walk.settle();
    if (walk.miles < best.miles - 1e-9) {
      best = { path: walk.path, miles: walk.miles };
    } else if (walk.miles > best.miles * SLACK) {
      walk.follow(path, miles);
    }
    if (kick % KICKS_PER_SLICE === 0) yield;
  }
  return best.path.slice(1, -1).map(({ id }) => first[id - 1] as number);
}

/** Indexes into `stops` for a short open path, never above nearest neighbour's. */
export function shortestOrder(
  start: LatLng,
  stops: readonly LatLng[],
): number[] {
  const search = searchShortestOrder(start, stops);
  for (;;) {
    const slice = search.next();
    if (slice.done) return slice.value;
  }
}
