import { haversineMiles } from "../Distance";
import type { LatLng } from "../Geometry";

/** How many of its nearest places each one is tried beside. */
const NEIGHBOURS = 10;
/** The most stops that are moved elsewhere in one piece. */
const LONGEST_MOVE = 3;
/** Less than this is rounding, which could undo and redo a move for ever. */
const LEAST_GAIN = 1e-10;

type Place = {
  /** 0 is the start, and the stops follow in the order given. */
  id: number;
  position: number;
  /** To each other place, by its id. */
  miles: number[];
  nearest: Place[];
  isWaiting: boolean;
};

/** The start, the stops, and an end that is no distance from anywhere. */
function placesOf(points: readonly LatLng[]): Place[] {
  const ends = [...points, null];
  const places = ends.map((from, id): Place => {
    const miles = ends.map((to) => (from && to ? haversineMiles(from, to) : 0));
    return { id, position: id, miles, nearest: [], isWaiting: false };
  });
  for (const place of places) {
    place.nearest = places
      .filter((other) => other !== place)
      .sort((a, b) => leg(place, a) - leg(place, b) || a.id - b.id)
      .slice(0, NEIGHBOURS);
  }
  return places;
}

function leg(from: Place, to: Place): number {
  return from.miles[to.id] as number;
}

/** An open path that shortens itself by 2-opt and Or-opt moves. */
export class Walk {
  /** Replaced and never altered, so an earlier one can be gone back to. */
  path: readonly Place[] = [];
  miles = 0;
  /** The places whose legs have changed since they were last looked at. */
  private readonly waiting: Place[] = [];

  constructor(start: LatLng, stops: readonly LatLng[]) {
    const path = placesOf([start, ...stops]);
    const legs = path.map((place) => place.miles[place.id + 1] ?? 0);
    this.follow(
      path,
      legs.reduce((sum, miles) => sum + miles),
    );
    this.lookAgain(path);
  }

  follow(path: readonly Place[], miles: number): void {
    this.path = path;
    this.miles = miles;
    for (let i = 0; i < path.length; i++) (path[i] as Place).position = i;
  }

  /** Makes moves until none is left that shortens the path. */
  settle(): void {
    for (let place; (place = this.waiting.pop());) {
      place.isWaiting = false;
      if (this.uncross(place, 1) || this.uncross(place, -1)) continue;
      if (!this.relocate(place, 1)) this.relocate(place, -1);
    }
  }

  /** Swaps the stretches from `a` up to `b` and from `b` up to `c`. */
  swap(a: number, b: number, c: number): void {
    const { path } = this;
    const stretches = [path.slice(b, c), path.slice(a, b)];
    this.rejoin([a, b, c], stretches);
  }

  private reverse(from: number, upTo: number): void {
    this.rejoin([from, upTo], [this.path.slice(from, upTo).reverse()]);
  }

  /** Cuts the legs that end at these positions, and lays stretches between. */
  private rejoin(cuts: number[], stretches: Place[][]): void {
    const { path: old } = this;
    let { miles } = this;
    let path = old.slice(0, cuts[0]);
    cuts.forEach((cut, index) => {
      const stretch = stretches[index] ?? old.slice(cut);
      const from = path[path.length - 1] as Place;
      const to = stretch[0] as Place;
      miles += leg(from, to) - leg(old[cut - 1] as Place, old[cut] as Place);
      path = path.concat(stretch);
      this.lookAgain([from, to]);
    });
    this.follow(path, miles);
  }

  private lookAgain(places: readonly Place[]): void {
    for (const place of places) {
      if (!place.isWaiting) this.waiting.push(place);
      place.isWaiting = true;
    }
  }

  /** 2-opt: joins a place to a nearer one than that `step` along from it. */
  private uncross(place: Place, step: 1 | -1): boolean {
    const { path } = this;
    const next = path[place.position + step];
    if (!next) return false;
    const cut = leg(place, next);
    for (const near of place.nearest) {
      const gain = cut - leg(place, near);
      if (gain <= 0) break;
      const beyond = path[near.position + step];
      if (beyond && gain + leg(near, beyond) - leg(next, beyond) > LEAST_GAIN) {
        const one = Math.max(place.position, next.position);
        const other = Math.max(near.position, beyond.position);
        this.reverse(Math.min(one, other), Math.max(one, other));
        return true;
      }
    }
    return false;
  }

  /** Or-opt: moves a few stops, from `head` on, to beside a place near it. */
  private relocate(head: Place, step: 1 | -1): boolean {
    const { path } = this;
    const before = path[head.position - step];
    for (let length = 1; before && length <= LONGEST_MOVE; length++) {
      const after = path[head.position + step * length];
      if (!after) break;
      const tail = path[after.position - step] as Place;
      const first = step > 0 ? head.position : tail.position;
      const freed = leg(before, head) + leg(tail, after) - leg(before, after);
      for (const near of head.nearest) {
        const gain = freed - leg(head, near);
        if (gain <= 0) break;
        for (let side = -1; side <= 1; side += 2) {
          const far = path[near.position + side];
          const gap = side > 0 ? near.position + 1 : near.position;
          if (!far || (gap >= first && gap <= first + length)) continue;
          if (gain + leg(near, far) - leg(tail, far) <= LEAST_GAIN) continue;
          if (side !== step && length > 1) this.reverse(first, first + length);
          if (gap < first) this.swap(gap, first, first + length);
          else this.swap(first, first + length, gap);
          return true;
        }
      }
    }
    return false;
  }
}
