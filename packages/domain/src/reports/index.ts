export { coverageOf } from "./Coverage";
export type { Coverage } from "./Coverage";
export * from "./Days";
export * from "./ReportTally";

export type ReportReason = never;
export const reportServerTables = {
  weekTotals: { backup: "recount" },
  monthTotals: { backup: "recount" },
} as const;
export const reportCalls = {};
