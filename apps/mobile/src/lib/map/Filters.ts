import { isUnknocked } from "@hailstep/domain";
import type { CellCount, DayRange, Pin } from "@hailstep/domain";
import type { Hazard, StormSignal } from "@hailstep/storms";
import { endOfDay } from "date-fns/endOfDay";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type { Weigh } from "./Group";
import { markOf } from "./Marks";
import type { PinMark } from "./Surface";

export const MAX_DAYS_BACK = 365;

export type WeatherFilters = {
  /** So many days back from today, or chosen days. */
  dates: number | DayRange;
  hazard: Hazard | "all";
  leastScore: number;
  warnings: boolean;
};

export type PinFilters = {
  /** None chosen shows all. */
  marks: PinMark[];
  onlyUnknocked: boolean;
};

export function periodOf(
  dates: WeatherFilters["dates"],
  now: Date,
): { from: Date; to: Date } {
  const back = (days: number): Date => startOfDay(subDays(now, days));
  if (typeof dates === "number")
    return { from: back(dates), to: endOfDay(now) };
  return {
    from: max([parseISO(dates.from), back(MAX_DAYS_BACK)]),
    to: endOfDay(parseISO(dates.to)),
  };
}

export function showsSignal(
  { hazard, leastScore }: WeatherFilters,
  signal: StormSignal,
): boolean {
  return [signal.hazard, "all"].includes(hazard) && signal.score >= leastScore;
}

function showsPin(filters: PinFilters, pin: Pin): boolean {
  if (filters.onlyUnknocked) return isUnknocked(pin);
  return filters.marks.length === 0 || filters.marks.includes(markOf(pin));
}

/** A cluster points out its doors left to knock, or those that are chosen. */
export function pinWeigher(
  filters: PinFilters,
  chosen: ReadonlySet<string> | null,
): Weigh<Pin> {
  return (pin) => ({
    count: Number(showsPin(filters, pin)),
    flagged: Number(chosen ? chosen.has(pin.id) : isUnknocked(pin)),
  });
}

/** Totals know which doors are unknocked, and no other status. */
export function totalWeigher({ onlyUnknocked }: PinFilters): Weigh<CellCount> {
  return ({ pins, unknocked }) => ({
    count: onlyUnknocked ? unknocked : pins,
    flagged: unknocked,
  });
}
