import { subHours } from "date-fns/subHours";
import type { Pin } from "../pins";
import { rankDoors } from "../weather/Canvassing";
import type { ScoredPin } from "../weather/Canvassing";

/** A door is left alone for this long after a knock. */
export const RESTING_DAYS = 7;

/** The best of the doors that are worth a knock now. */
export function bestDoors(
  scored: readonly ScoredPin[],
  most: number,
  now: Date,
): Pin[] {
  const since = subHours(now, RESTING_DAYS * 24).toISOString();
  const worthy = scored
    .filter(({ pin }) => !pin.doNotKnock && pin.status !== "not_interested")
    .filter(({ pin }) => pin.knocks.every(({ at }) => at <= since));
  return rankDoors(worthy, most);
}
