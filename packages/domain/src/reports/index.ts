export * from "./Calls";
export { coverageOf, percentKnocked } from "./Coverage";
export type { Coverage } from "./Coverage";
export * from "./Days";
export * from "./Figures";
export { periodsOf, readingsIn, sumByRep } from "./Readings";
export type { PeriodCollection, PeriodTotal } from "./Readings";
export type { Figures, Report, ReportFilter } from "./Report";
export * from "./ReportOf";
export * from "./ReportTally";

export const reportServerTables = {
  recentTotals: { backup: "recount" },
  weekTotals: { backup: "recount" },
  monthTotals: { backup: "recount" },
} as const;
