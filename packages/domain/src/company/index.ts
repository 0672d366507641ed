export type CompanyReason = never;
export const companyServerTables = {};
export const companyCalls = {};
