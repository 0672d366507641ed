import { daysAfter } from "@hailstep/storms";
import { groupBy, memoize } from "es-toolkit";
import { stageSchema } from "../deals/Deal";
import type { Deal } from "../deals/Deal";
import { outcomeSchema } from "../visits/Visit";
import type { Visit } from "../visits/Visit";
import { dealFact, doorFacts, visitFact } from "./Facts";
import type { Figures, Report, ReportFilter } from "./Report";
import { OVERLAP, readingsOf } from "./Readings";
import type { Reading } from "./Readings";

const partsOf = memoize((measure: string) => measure.split(":"));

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
    const id = place.startsWith(OVERLAP) ? place.slice(1) : place;
    const isAsked = id === (territoryId ?? place);
    if (territoryId && !isAsked) continue;
    const [kind, name = ""] = partsOf(measure);
    if (kind === "opened" || kind === "shut") {
      if (isAsked) add(report.hours[kind], name, count);
      continue;
    }

    const sums = isAsked ? [totals, (reps[repId] ??= noFigures())] : [];
    if (id) sums.push((territories[id] ??= noFigures()));
    for (const figures of sums) {
      if (kind === "doors") figures.doors += count;
      else add(figures[kind as "outcomes" | "deals" | "cents"], name, count);
    }
    if (isAsked && kind === "doors") add(report.doorsByDay, day, count);
  }
  return report;
}

/** The same report from raw rows, as a rep's device has them. */
export function reportFromRows(
  rows: { visits: readonly Visit[]; deals: readonly Deal[] },
  { from, to, repId, territoryId }: ReportFilter,
  timeZone: string,
): Report {
  // No zone is a day away from UTC, and reading a zone's clock is slow.
  const [earliest, end] = [daysAfter(from, -1), daysAfter(to, 2)];
  const isNear = (userId: string, at: string): boolean =>
    userId === (repId ?? userId) && at >= earliest && at < end;
  const visits = rows.visits.filter((visit) => isNear(visit.repId, visit.at));
  const facts = [
    ...Object.values(groupBy(visits, ({ pinId }) => pinId)).flatMap((knocks) =>
      doorFacts(
        { knocks, territoryIds: knocks[0]?.site.territoryIds ?? [] },
        timeZone,
      ),
    ),
    ...visits.map((visit) => visitFact(visit, timeZone)),
    ...rows.deals
      .filter((deal) =>
        isNear(deal.assigneeId, deal.closedAt ?? deal.createdAt),
      )
      .map((deal) => dealFact(deal, timeZone)),
  ];
  const asked = facts.filter(({ day }) => day >= from && day <= to);
  return reportOf(asked.flatMap(readingsOf), territoryId);
}
