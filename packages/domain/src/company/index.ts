export * from "./Activity";

export type CompanyReason = never;
export const companyServerTables = { activity: { backup: "keep" } } as const;
export const companyCalls = {};
