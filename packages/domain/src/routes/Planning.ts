import {
  boundsOfPoints,
  centreOf,
  evenShares,
  haversineMiles,
  inOrder,
  nearestNeighbourOrder,
  streetOrder,
} from "@hailstep/geo";
import type { LatLng, StreetStop } from "@hailstep/geo";
import { maxBy, minBy, without } from "es-toolkit";
import { splitAddress } from "../addresses/AddressParts";
import { streetWords } from "../addresses/Words";
import type { Pin } from "../pins";
import type { Territory } from "../territories";
import { MAX_STOPS, MIN_STOPS } from "./Route";
import type { Stop } from "./Route";

/** The most doors that are made into routes at one time. */
export const MAX_PLANNED = 30 * MAX_STOPS;

export type PlannedRoute = { assigneeId: string; start: LatLng; stops: Stop[] };

function houseOf({ address }: Stop): StreetStop["house"] {
  const { number, street } = splitAddress(address ?? "");
  const digits = /\d+/.exec(number);
  if (!digits || !street) return null;
  return { street: streetWords(street).join(" "), number: Number(digits[0]) };
}

export function hasStreets(stops: readonly Stop[]): boolean {
  return stops.some(houseOf);
}

export function byStreet(start: LatLng, stops: readonly Stop[]): Stop[] {
  const houses = stops.map((stop) => ({ ...stop, house: houseOf(stop) }));
  return inOrder(stops, streetOrder(start, houses));
}

/** A start at the edge, from which a walk need not double back. */
export function outermost(stops: readonly Stop[]): Stop | undefined {
  const middle = centreOf(boundsOfPoints(stops));
  return maxBy(stops, (stop) => haversineMiles(middle, stop));
}

/** Compact routes, each beginning at its door nearest to the last one's end. */
function consecutive(whole: PlannedRoute): PlannedRoute[] {
  let left = evenShares(whole.stops, Math.ceil(whole.stops.length / MAX_STOPS));
  const routes: PlannedRoute[] = [];
  for (;;) {
    const end = routes.at(-1)?.stops.at(-1);
    const here = end ?? whole.start;
    const next = minBy(left, (group) =>
      Math.min(...group.map((stop) => haversineMiles(here, stop))),
    );
    if (!next) return routes;
    const stops = inOrder(next, nearestNeighbourOrder(here, next));
    const { lat, lng } = (end && stops[0]) ?? here;
    routes.push({ ...whole, start: { lat, lng }, stops });
    left = without(left, next);
  }
}

/**
 * An even, compact share of the doors for each person, as routes in
 * nearest-neighbour order. Where the doors are too few, the last get none.
 */
export function planRoutes(
  start: LatLng,
  stops: readonly Stop[],
  assigneeIds: readonly string[],
): PlannedRoute[] {
  const people = assigneeIds.slice(0, Math.floor(stops.length / MIN_STOPS));
  const shares = evenShares(stops, people.length);
  return people.flatMap((assigneeId, index) =>
    consecutive({ assigneeId, start, stops: shares[index] ?? [] }),
  );
}

/** The pins that a rep neither made nor has in a territory. */
export function hiddenFrom(
  repId: string,
  pins: readonly Pin[],
  territories: readonly Territory[],
): Pin[] {
  const own = territories.filter(({ repIds }) => repIds.includes(repId));
  return pins.filter(
    ({ createdBy, territoryIds }) =>
      createdBy !== repId && !own.some(({ id }) => territoryIds.includes(id)),
  );
}
