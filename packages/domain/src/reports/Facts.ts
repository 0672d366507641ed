import { uniqBy } from "es-toolkit";
import type { Deal, Stage } from "../deals";
import type { Outcome, Visit } from "../visits";
import { localTime } from "./Days";

export type Measure =
  | "doors"
  | `outcomes:${Outcome}`
  | `${"opened" | "shut"}:${number}`
  | `${"deals" | "cents"}:${Stage}`;

/** What a row counts for, and for whom, when and where. */
export type Fact = {
  repId: string;
  day: string;
  territoryIds: readonly string[];
  counts: Partial<Record<Measure, number>>;
};

type Knocked = Pick<Fact, "territoryIds"> & {
  knocks: readonly { repId: string; at: string }[];
};

/** A door counts once for each rep and day, however often it was knocked. */
export function doorFacts(
  { knocks, territoryIds }: Knocked,
  timeZone: string,
): Fact[] {
  const facts = knocks.map(({ repId, at }) => {
    const { day } = localTime(at, timeZone);
    return { repId, day, territoryIds, counts: { doors: 1 } };
  });
  return uniqBy(facts, ({ repId, day }) => `${day} ${repId}`);
}

export function visitFact(
  { repId, at, outcome, site }: Visit,
  timeZone: string,
): Fact {
  const { day, hour } = localTime(at, timeZone);
  const door = outcome === "no_answer" ? "shut" : "opened";
  const counts = { [`outcomes:${outcome}`]: 1, [`${door}:${hour}`]: 1 };
  return { repId, day, territoryIds: site.territoryIds, counts };
}

/** A deal counts on the day it closed or, while open, the day it was booked. */
export function dealFact(deal: Deal, timeZone: string): Fact {
  return {
    repId: deal.assigneeId,
    day: localTime(deal.closedAt ?? deal.createdAt, timeZone).day,
    territoryIds: deal.site.territoryIds,
    counts: {
      [`deals:${deal.stage}`]: 1,
      [`cents:${deal.stage}`]: Math.round((deal.value ?? 0) * 100),
    },
  };
}
