import { daysAfter } from "@hailstep/storms";
import { formatsOf } from "../core";

/** Calendar dates as YYYY-MM-DD. Both ends count. */
export type DayRange = { from: string; to: string };
export type LocalTime = { day: string; hour: number; minute: number };

const clockIn = formatsOf({
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
  hour12: false,
});

export function localTime(time: string | Date, timeZone: string): LocalTime {
  const shown = clockIn(timeZone).format(new Date(time));
  const [month, day, year = "", hour, minute] = shown.split(/\D+/);
  return {
    day: `${year.padStart(4, "0")}-${month}-${day}`,
    // Some engines call midnight 24.
    hour: Number(hour) % 24,
    minute: Number(minute),
  };
}

export function mondayOf(day: string): string {
  return daysAfter(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function firstOfMonth(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

/** A range with one end moved. Moved past the other, it takes that along. */
export function withEnd(
  range: DayRange,
  end: keyof DayRange,
  day: string,
): DayRange {
  const moved = { ...range, [end]: day };
  return moved.from <= moved.to ? moved : { from: day, to: day };
}
