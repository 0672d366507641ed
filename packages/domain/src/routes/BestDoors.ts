import { haversineMiles } from "@hailstep/geo";
import { maxBy } from "es-toolkit";
import type { Pin } from "../pins";

/** A door is left alone for this long after a knock. */
export const RESTING_DAYS = 7;

/**
 * The doors that are worth a knock, best first. Of those with one score, the
 * nearest to the best comes first, so that the first few make a short walk.
 */
export function bestDoors(
  pins: readonly Pin[],
  scoreOf: (pin: Pin, index: number) => number,
  now: Date,
): Pin[] {
  const rested = new Date(now.getTime() - RESTING_DAYS * 86_400_000);
  const since = rested.toISOString();
  const worthy = pins
    .map((pin, index) => ({ pin, score: scoreOf(pin, index) }))
    .filter(({ pin }) => !pin.doNotKnock && pin.status !== "not_interested")
    .filter(({ pin }) => pin.knocks.every(({ at }) => at <= since));
  const top = maxBy(worthy, ({ score }) => score);
  if (!top) return [];
  return worthy
    .map((door) => ({ ...door, miles: haversineMiles(top.pin, door.pin) }))
    .sort((a, b) => b.score - a.score || a.miles - b.miles)
    .map(({ pin }) => pin);
}
