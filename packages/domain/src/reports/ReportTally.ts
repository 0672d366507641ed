import type { Count, Tally } from "../core";
import { coverageCounts } from "./Coverage";
import { firstOfMonth, mondayOf } from "./Days";
import { dealFact, doorFacts, visitFact } from "./Facts";
import type { Fact } from "./Facts";

/**
 * Each rep has a document for each week and month, so no two write the same
 * one. A count's key is `<territory>|<day>|<measure>`. With no territory it
 * covers all doors. A month keeps only its doors by day, and the rest whole.
 */
function countsOf({ repId, day, territoryIds, counts }: Fact): Count[] {
  const total = (collection: string, start: string, byDay: boolean): Count => ({
    collection,
    id: `${repId}_${start}`,
    labels: { repId, start },
    counts: Object.fromEntries(
      ["", ...territoryIds].flatMap((place) =>
        Object.entries(counts).map(([measure, count = 0]) => [
          `${place}|${byDay || measure === "doors" ? day : ""}|${measure}`,
          count,
        ]),
      ),
    ),
  });
  return [
    total("weekTotals", mondayOf(day), true),
    total("monthTotals", firstOfMonth(day), false),
  ];
}

export const reportTally: Tally = {
  pins: (pin, timeZone) => [
    ...doorFacts(pin, timeZone).flatMap(countsOf),
    ...coverageCounts(pin, timeZone),
  ],
  visits: (visit, timeZone) => countsOf(visitFact(visit, timeZone)),
  deals: (deal, timeZone) => countsOf(dealFact(deal, timeZone)),
};
