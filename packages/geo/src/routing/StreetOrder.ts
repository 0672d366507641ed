import { minBy, partition, range, sortBy } from "es-toolkit";
import { haversineMiles } from "../Distance";
import type { LatLng } from "../Geometry";

/** Houses of one street that lie further apart are walked as two streets. */
const LONGEST_GAP_MILES = 0.25;
/** A house this near a street's first or last is at that end of it too. */
const CORNER_MILES = 0.04;

/** `street` is any text that is equal for the houses of one street. */
export type StreetStop = LatLng & {
  house: { street: string; number: number } | null;
};
type Spot = LatLng & { index: number };
type House = Spot & { street: string; number: number };

/** Each street's houses, by rising number. */
function streetsOf(houses: House[]): House[][] {
  const streets: House[][] = [];
  for (const house of sortBy(houses, ["number", "index"])) {
    const street = streets.find((others) => {
      const last = others[others.length - 1] as House;
      return (
        last.street === house.street &&
        haversineMiles(last, house) <= LONGEST_GAP_MILES
      );
    });
    if (street) street.push(house);
    else streets.push([house]);
  }
  return streets;
}

/** From either end, along either side, and back along the other. */
function waysAlong(street: House[]): House[][] {
  return [street, [...street].reverse()].flatMap((houses) => {
    const [odd, even] = partition(houses, ({ number }) => number % 2 === 1);
    return [
      [...odd, ...[...even].reverse()],
      [...even, ...[...odd].reverse()],
    ].filter((way) => milesTo(way, houses[0] as House) <= CORNER_MILES);
  });
}

function milesTo(way: House[], from: LatLng): number {
  return haversineMiles(from, way[0] as House);
}

function cheapestGap(start: LatLng, walk: Spot[], spot: Spot): number {
  const detour = (gap: number): number => {
    const [from, to] = [walk[gap - 1] ?? start, walk[gap]];
    const onward = to ? haversineMiles(spot, to) - haversineMiles(from, to) : 0;
    return haversineMiles(from, spot) + onward;
  };
  return minBy(range(walk.length + 1), detour) ?? 0;
}

/**
 * Indexes into `stops`, a street at a time: one side, then the other. A street
 * is entered only at an end, so the house over the back fence is never next. A
 * stop with no address goes where it adds least.
 */
export function streetOrder(
  start: LatLng,
  stops: readonly StreetStop[],
): number[] {
  const spots = stops.map((stop, index) => ({ ...stop, index }));
  const houses = spots.flatMap((s) => (s.house ? { ...s, ...s.house } : []));
  let choices = streetsOf(houses).flatMap((street) =>
    waysAlong(street).map((way) => ({ street, way })),
  );

  const walk: Spot[] = [];
  for (;;) {
    const here = walk[walk.length - 1] ?? start;
    const next = minBy(choices, ({ way }) => milesTo(way, here));
    if (!next) break;
    walk.push(...next.way);
    choices = choices.filter(({ street }) => street !== next.street);
  }
  for (const spot of spots.filter(({ house }) => !house)) {
    walk.splice(cheapestGap(start, walk, spot), 0, spot);
  }
  return walk.map(({ index }) => index);
}
