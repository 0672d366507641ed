import { readAll } from "@hailstep/sync";
import { compact, difference } from "es-toolkit";
import type { ChangeContext } from "../core";
import type { Route, Stop } from "./Route";

/** These stops of a route, each with its door. */
export function stopsOf(route: Route, pinIds = route.stops): Stop[] {
  return pinIds.flatMap((id) => {
    const door = route.doors[id];
    return door ? { id, ...door } : [];
  });
}

/**
 * The stops that are neither done nor skipped, the next one first. A rep goes
 * on from the door that they knocked last, and comes to any earlier ones after.
 */
export function stopsAhead(route: Route): Stop[] {
  const { stops, doneStops, skippedStops } = route;
  const from = stops.indexOf(doneStops.at(-1) ?? "") + 1;
  const onward = [...stops.slice(from), ...stops.slice(0, from)];
  return stopsOf(route, difference(onward, [...doneStops, ...skippedStops]));
}

/** The doors knocked while a route was a draft, or waited in a queue. */
export function knockedSince(
  time: string,
  pinIds: readonly string[],
  { sight }: ChangeContext,
): string[] {
  return compact(readAll(pinIds, (id) => sight.get("pins", id)))
    .filter(({ knocks }) => knocks.some(({ at }) => at > time))
    .map(({ id }) => id);
}
