import { millisecondsInDay } from "date-fns/constants";

/** How far back the map and the ranking of doors look. */
export const HISTORY_DAYS = 365;

/** A storm day runs from 12:00 UTC, which keeps an American evening whole. */
export function stormDayOf(time: Date | string | number): string {
  const shifted = new Date(time).getTime() - millisecondsInDay / 2;
  return new Date(shifted).toISOString().slice(0, 10);
}

/** In milliseconds. */
export function startOfStormDay(day: string): number {
  return Date.parse(`${day}T12:00:00Z`);
}

/** For any day as YYYY-MM-DD. The sum is done in UTC, where each has 24 hours. */
export function daysAfter(day: string, days: number): string {
  return stormDayOf(startOfStormDay(day) + days * millisecondsInDay);
}

/** Each storm day from `last` back to `first`. */
export function stormDaysBack(last: string, first: string, step = 1): string[] {
  const days: string[] = [];
  for (let day = last; day >= first; day = daysAfter(day, -step)) {
    days.push(day);
  }
  return days;
}

/** For comparing storms: one loses a point every four days, as others work it. */
export function freshnessOf(day: string): number {
  return startOfStormDay(day) / (4 * millisecondsInDay);
}
