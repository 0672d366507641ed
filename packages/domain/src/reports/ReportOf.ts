import { groupBy } from "es-toolkit";
import { stageSchema } from "../deals/Deal";
import type { Deal } from "../deals/Deal";
import { outcomeSchema } from "../visits/Visit";
import type { Visit } from "../visits/Visit";
import { daysAfter } from "./Days";
import { dealFact, doorFacts, visitFact } from "./Facts";
import type { Figures, Report } from "./Report";
import { readingsOf } from "./Readings";
import type { Reading } from "./Readings";

function zeros<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
}

function noFigures(): Figures {
  return {
    doors: 0,
    outcomes: zeros(outcomeSchema.options),
    deals: zeros(stageSchema.options),
    cents: zeros(stageSchema.options),
  };
}

function add(counts: Record<string, number>, key: string, count: number): void {
  counts[key] = (counts[key] ?? 0) + count;
}

/** Sums the readings of one territory or, without one, of all doors. */
export function reportOf(
  readings: readonly Reading[],
  territoryId: string | null,
): Report {
  const report: Report = {
    totals: noFigures(),
    reps: {},
    territories: {},
    doorsByDay: {},
    hours: { opened: {}, shut: {} },
  };
  const { totals, reps, territories } = report;

  for (const { repId, place, day, measure, count } of readings) {
    const isAsked = place === (territoryId ?? "");
    if (count === 0 || (territoryId && !isAsked)) continue;
    const [kind, name = ""] = measure.split(":");
    if (kind === "opened" || kind === "shut") {
      if (isAsked) add(report.hours[kind], name, count);
      continue;
    }

    const sums = isAsked ? [totals, (reps[repId] ??= noFigures())] : [];
    if (place) sums.push((territories[place] ??= noFigures()));
    for (const figures of sums) {
      if (kind === "doors") figures.doors += count;
      else add(figures[kind as "outcomes" | "deals" | "cents"], name, count);
    }
    if (isAsked && kind === "doors") add(report.doorsByDay, day, count);
  }
  return report;
}

/** One rep's day, from the rows on their own device. */
export function ownDayReport(
  rows: { visits: readonly Visit[]; deals: readonly Deal[] },
  { repId, day, timeZone }: { repId: string; day: string; timeZone: string },
): Report {
  // No zone is a day away from UTC, and reading a zone's clock is slow.
  const [from, to] = [daysAfter(day, -1), daysAfter(day, 2)];
  const visits = rows.visits.filter(
    (visit) => visit.repId === repId && visit.at >= from && visit.at < to,
  );
  const facts = [
    ...Object.values(groupBy(visits, ({ pinId }) => pinId)).flatMap((knocks) =>
      doorFacts({ knocks, territoryIds: [] }, timeZone),
    ),
    ...visits.map((visit) => visitFact(visit, timeZone)),
    ...rows.deals
      .filter(({ assigneeId }) => assigneeId === repId)
      .map((deal) => dealFact(deal, timeZone)),
  ];
  return reportOf(
    facts.filter((fact) => fact.day === day).flatMap(readingsOf),
    null,
  );
}
