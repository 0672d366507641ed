export type AddressRows = Record<never, never>;
export type AddressReason = never;
export const addressTables = {};
export const addressServerTables = {};
export const addressCalls = {};
