import { cellsIn, countCellsIn } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { stormDaysBack } from "@hailstep/storms";
import type { Signal, Storm } from "@hailstep/storms";
import { uniq } from "es-toolkit";
import { cellToken } from "../core";

/** Cells of about 20 by 12 miles, whose signals are followed for all time. */
const DISTRICT = 4;
/** Cells of about 80 by 100 miles, whose signals are followed by the month. */
const REGION = 3;
const MOST_DISTRICTS = 16;
const MOST_REGIONS = 36;
const MOST_REGION_MONTHS = 120;

/** The first and the last storm day of a period. */
export type StormDays = { first: string; last: string };

/** Finds one signal or storm, wherever it lies. */
export const recordToken = (id: string): string => `i:${id}`;
/** Finds the signals that are, or ever were, in a storm. */
export const stormToken = (id: string): string => `s:${id}`;

const leadingToken = (month: string): string => `b:${month}`;
const monthOf = (day: string): string => day.slice(0, 7);

function monthsOf({ first, last }: StormDays): string[] {
  // No month is shorter than this step, so none is skipped.
  return uniq([...stormDaysBack(last, first, 28), first].map(monthOf));
}

function regionMonths(
  layer: "r" | "f",
  box: Bounds,
  months: string[],
): string[] {
  return cellsIn(box, REGION).flatMap((cell) =>
    months.map((month) => `${layer}:${cell}:${month}`),
  );
}

/** Finds every report and swath that touches a small box. */
export function districtTokens(box: Bounds): string[] {
  return cellsIn(box, DISTRICT).map(cellToken);
}

/** Finds every storm that touches a box. */
export function regionTokens(box: Bounds): string[] {
  return cellsIn(box, REGION).map(cellToken);
}

/** Finds each day's leading storms, anywhere. */
export function leadingTokens(days: StormDays): string[] {
  return monthsOf(days).map(leadingToken);
}

/** Finds the signals of a view. Null where that is too much for a phone. */
export function viewTokens(
  box: Bounds,
  days: StormDays,
  hasWarnings: boolean,
): string[] | null {
  const months = monthsOf(days);
  const regions = countCellsIn(box, REGION);
  if (regions > MOST_REGIONS || regions * months.length > MOST_REGION_MONTHS) {
    return null;
  }
  return [
    ...(countCellsIn(box, DISTRICT) <= MOST_DISTRICTS
      ? districtTokens(box)
      : regionMonths("r", box, months)),
    ...(hasWarnings ? regionMonths("f", box, months) : []),
  ];
}

export function signalScopes(signal: Signal): string[] {
  const { id, bounds, stormId } = signal;
  const months = [monthOf(signal.day)];
  if (signal.kind === "warning") {
    return [recordToken(id), ...regionMonths("f", bounds, months)];
  }
  return [
    ...districtTokens(bounds),
    ...regionMonths("r", bounds, months),
    ...(stormId ? [stormToken(stormId)] : []),
    recordToken(id),
  ];
}

export function stormScopes(storm: Storm, isLeading: boolean): string[] {
  return [
    ...regionTokens(storm.bounds),
    ...(isLeading ? [leadingToken(monthOf(storm.day))] : []),
    recordToken(storm.id),
  ];
}
