import type { Count } from "../core";
import { daysAfter, firstOfMonth, mondayOf } from "./Days";
import type { DayRange } from "./Days";
import type { Fact } from "./Facts";

/** One count. `place` is a territory's id, or empty for all doors. */
export type Reading = {
  repId: string;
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
  return ["", ...territoryIds].flatMap((place) =>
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
  return Object.entries(counts)
    .map(([key, count]) => {
      const [place = "", day = "", measure = ""] = key.split("|");
      return { repId, place, day, measure, count };
    })
    .filter(({ day }) => day === "" || (day >= from && day <= to));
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
