import { boxAround, squareMilesOf } from "@hailstep/geo";
import { orderBy, round, sumBy } from "es-toolkit";
import { scoreOf } from "./Score";
import { HAIL_SIZES } from "./Signal";
import type { Signal } from "./Signal";
import type { Storm } from "./Storm";
import { freshnessOf } from "./StormDay";
import { stripsOf } from "./Strips";

/** The ground where radar estimated hail of at least one size. */
export type SizeBand = {
  inches: number;
  swaths: Signal[];
  squareMiles: number;
};

export function sizeBandsOf(signals: readonly Signal[]): SizeBand[] {
  return HAIL_SIZES.map((inches) => {
    const swaths = signals.filter(
      ({ kind, magnitude }) => kind === "radar" && magnitude === inches,
    );
    const squareMiles = sumBy(swaths, ({ geometry }) =>
      geometry.type === "Point" ? 0 : squareMilesOf(geometry),
    );
    return { inches, swaths, squareMiles };
  }).filter(({ swaths }) => swaths.length > 0);
}

/**
 * Each size counts by the ground that it covers, so that one bright radar cell
 * does not outrank a wide swath. Reports add by their strength and number.
 */
function rankOf(bands: SizeBand[], reports: Signal[]): number {
  const strongest = Math.max(0, ...reports.map((r) => scoreOf(r).magnitude));
  return (
    15 * sumBy(bands, ({ squareMiles }) => Math.log10(1 + squareMiles)) +
    strongest / 2 +
    5 * Math.log2(1 + reports.length)
  );
}

export type StormSummary = Omit<
  Storm,
  "formerIds" | "isRetired" | "replacedBy"
>;

/** A group of signals as a storm, under the id of the strongest. */
export function summarise(group: readonly Signal[]): StormSummary {
  const signals = orderBy(
    group,
    ["hazard", "magnitude", "id"],
    ["asc", "desc", "asc"],
  );
  const lead = (signals.find(({ place }) => place) ?? signals[0]) as Signal;
  const reports = signals.filter(({ kind }) => kind === "report");
  const hail = reports.filter(({ hazard }) => hazard === "hail");
  const wind = reports.filter(({ hazard }) => hazard === "wind");
  const bands = sizeBandsOf(signals);
  const strips = stripsOf(signals);
  return {
    id: lead.id,
    day: lead.day,
    place: lead.place,
    timeZone: lead.timeZone,
    occurredAt: (reports[0] ?? lead).occurredAt,
    radarInches: bands.at(-1)?.inches ?? null,
    reportedInches: hail[0]?.magnitude ?? null,
    windMph: wind[0]?.magnitude ?? null,
    hailReports: hail.length,
    windReports: wind.length,
    squareMiles: round(bands[0]?.squareMiles ?? 0, 1),
    rank: round(rankOf(bands, reports), 1),
    bounds: boxAround(strips),
    strips,
    isSample: signals.some(({ isSample }) => isSample),
  };
}

export function bestFirst(storms: readonly Storm[]): Storm[] {
  const worth = ({ rank, day }: Storm): number => rank + freshnessOf(day);
  return orderBy(storms, [worth], ["desc"]);
}

/** The largest hail by radar or by report, or null in a storm of wind alone. */
export function largestHail({
  radarInches,
  reportedInches,
}: Pick<Storm, "radarInches" | "reportedInches">): number | null {
  return Math.max(radarInches ?? 0, reportedInches ?? 0) || null;
}
