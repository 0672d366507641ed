import type { Tally } from "../core";
import { coverageCounts } from "./Coverage";
import { dealFact, doorFacts, visitFact } from "./Facts";
import { countsOf } from "./Readings";

export const reportTally: Tally = {
  pins: (pin, timeZone) => [
    ...doorFacts(pin, timeZone).flatMap(countsOf),
    ...coverageCounts(pin, timeZone),
  ],
  visits: (visit, timeZone) => countsOf(visitFact(visit, timeZone)),
  deals: (deal, timeZone) => countsOf(dealFact(deal, timeZone)),
};
