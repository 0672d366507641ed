export type ReportReason = never;
export const reportServerTables = {};
export const reportTally = {};
export const reportCalls = {};
