import type { Count } from "../core";
import { daysAfter, firstOfMonth, mondayOf } from "./Days";
import type { DayRange } from "./Days";
import type { Fact } from "./Facts";

/** Marks a place whose counts repeat those of a smaller territory. */
export const OVERLAP = "+";

export type Reading = {
  repId: string;
  /** The id of the door's smallest territory, of an `OVERLAP`, or empty. */
  place: string;
  /** Empty where it covers a whole month. */
  day: string;
  measure: string;
  count: number;
};

/**
 * One rep's week or month, so that no two reps write the same document. Its
 * counts are keyed `<place>|<day>|<measure>`.
 */
export type PeriodTotal = {
  repId: string;
  start: string;
  counts: Count["counts"];
};

/** The totals whose `start` is in `starts` hold the counts of `days`. */
export type Period = {
  collection: "weekTotals" | "monthTotals";
  starts: DayRange;
  days: DayRange;
};

export function readingsOf({ territoryIds, counts, ...fact }: Fact): Reading[] {
  const [smallest = "", ...others] = territoryIds;
  return [smallest, ...others.map((id) => OVERLAP + id)].flatMap((place) =>
    Object.entries(counts).map(([measure, count = 0]) => ({
      ...fact,
      place,
      measure,
      count,
    })),
  );
}

/** A week keeps every count by day, and a month only its doors. */
export function countsOf(fact: Fact): Count[] {
  const { repId, day } = fact;
  const week: Count["counts"] = {};
  const month: Count["counts"] = {};
  for (const { place, measure, count } of readingsOf(fact)) {
    week[`${place}|${day}|${measure}`] = count;
    month[`${place}|${measure === "doors" ? day : ""}|${measure}`] = count;
  }
  const of = (start: string): Pick<Count, "id" | "labels"> => ({
    id: `${repId}_${start}`,
    labels: { repId, start },
  });
  return [
    { collection: "weekTotals", ...of(mondayOf(day)), counts: week },
    { collection: "monthTotals", ...of(firstOfMonth(day)), counts: month },
  ];
}

export function readingsIn(
  { repId, counts }: PeriodTotal,
  { from, to }: DayRange,
): Reading[] {
  const readings: Reading[] = [];
  // A year has tens of thousands of keys, and `split` takes several times as long.
  for (const key in counts) {
    const [first, second] = [key.indexOf("|"), key.lastIndexOf("|")];
    const day = key.slice(first + 1, second);
    if (day !== "" && (day < from || day > to)) continue;
    const [place, measure] = [key.slice(0, first), key.slice(second + 1)];
    readings.push({ repId, place, day, measure, count: counts[key] ?? 0 });
  }
  return readings;
}

/** A range as its whole months, and the weeks that hold the days at its ends. */
export function periodsOf({ from, to }: DayRange): Period[] {
  const weeks = (days: DayRange): Period => ({
    collection: "weekTotals",
    starts: { ...days, from: mondayOf(days.from) },
    days,
  });
  const months = {
    from: firstOfMonth(daysAfter(firstOfMonth(daysAfter(from, -1)), 31)),
    to: daysAfter(firstOfMonth(daysAfter(to, 1)), -1),
  };
  if (months.from > months.to) return [weeks({ from, to })];
  const periods: Period[] = [
    weeks({ from, to: daysAfter(months.from, -1) }),
    { collection: "monthTotals", starts: months, days: months },
    weeks({ from: daysAfter(months.to, 1), to }),
  ];
  return periods.filter(({ days }) => days.from <= days.to);
}
