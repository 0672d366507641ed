import { daysAfter } from "@hailstep/storms";
import { groupBy, isEmptyObject, mergeWith, pickBy } from "es-toolkit";
import type { Count } from "../core";
import { firstOfMonth, mondayOf } from "./Days";
import type { DayRange } from "./Days";
import type { Fact } from "./Facts";
import { pack, unpack } from "./Packing";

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

/** One rep's week or month. Its counts are keyed `<place>|<day>|<measure>`, and packed. */
export type PeriodTotal = {
  repId: string;
  start: string;
  counts: Count["counts"];
};

export type PeriodCollection = "weekTotals" | "monthTotals";

/** The totals whose `start` is in `starts` hold the counts of `days`. */
export type Period = {
  collection: PeriodCollection;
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
  const period = (
    collection: string,
    start: string,
  ): Omit<Count, "counts"> => ({
    collection,
    id: `${repId}_${start}`,
    labels: { repId, start },
  });
  const week = period("weekTotals", mondayOf(day));
  const month = period("monthTotals", firstOfMonth(day));
  return readingsOf(fact).flatMap(({ place, measure, count }) => {
    const [name, stored] = pack(measure, count);
    const monthDay = measure === "doors" ? day : "";
    return [
      { ...week, counts: { [`${place}|${day}|${name}`]: stored } },
      { ...month, counts: { [`${place}|${monthDay}|${name}`]: stored } },
    ];
  });
}

/**
 * One total for each rep and period that has any count. A part may take away
 * what another added, so only their sum can be unpacked.
 */
export function sumByRep(parts: readonly PeriodTotal[]): PeriodTotal[] {
  const plus = (sum: PeriodTotal, part: PeriodTotal): PeriodTotal => {
    const counts = mergeWith(
      { ...sum.counts },
      part.counts,
      (a = 0, b) => a + b,
    );
    return { ...sum, counts: pickBy(counts, Boolean) as Count["counts"] };
  };
  return Object.values(groupBy(parts, ({ repId, start }) => repId + start))
    .map((same) => same.reduce(plus))
    .filter(({ counts }) => !isEmptyObject(counts));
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
    const [place, name] = [key.slice(0, first), key.slice(second + 1)];
    for (const [measure, count] of unpack(name, counts[key] ?? 0)) {
      if (count !== 0) readings.push({ repId, place, day, measure, count });
    }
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
