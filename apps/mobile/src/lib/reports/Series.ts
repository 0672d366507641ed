import { mondayOf } from "@hailstep/domain";
import type { DayRange, Report } from "@hailstep/domain";
import { daysAfter } from "@hailstep/storms";
import { maxBy, range, sumBy } from "es-toolkit";

/** More bars than this are too thin to tap on a phone. */
const MOST_DAYS = 92;
const FEWEST_DAYS = 2;
const WORKING_HOURS = [9, 19];

type DoorSeries = { isByWeek: boolean; doors: [day: string, count: number][] };

/** Doors for each day of a range, or each week of a long one. Null for one day. */
export function doorSeries(
  { doorsByDay }: Report,
  { from, to }: DayRange,
): DoorSeries | null {
  const isByWeek = daysAfter(from, MOST_DAYS) <= to;
  const sums = new Map<string, number>();
  for (let day = from; day <= to; day = daysAfter(day, 1)) {
    const start = isByWeek ? mondayOf(day) : day;
    sums.set(start, (sums.get(start) ?? 0) + (doorsByDay[day] ?? 0));
  }
  return sums.size < FEWEST_DAYS ? null : { isByWeek, doors: [...sums] };
}

type Hour = { hour: number; opened: number; knocks: number };

/** The working day, and any hour outside it in which a door was knocked. */
export function hourSeries({ hours: { opened, shut } }: Report): Hour[] {
  const known = Object.keys({ ...opened, ...shut }).map(Number);
  const all = [...WORKING_HOURS, ...known];
  return range(Math.min(...all), Math.max(...all) + 1).map((hour) => ({
    hour,
    opened: opened[hour] ?? 0,
    knocks: (opened[hour] ?? 0) + (shut[hour] ?? 0),
  }));
}

/** An hour with under half its share of the knocks cannot be the best by luck. */
export function bestHour(hours: Hour[]): Hour | undefined {
  const enough = sumBy(hours, ({ knocks }) => knocks) / hours.length / 2;
  const tried = hours.filter(({ knocks }) => knocks > enough);
  return maxBy(tried, ({ opened, knocks }) => opened / knocks);
}
