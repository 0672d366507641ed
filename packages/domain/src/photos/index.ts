export type PhotoRows = Record<never, never>;
export type PhotoReason = never;
export const photoTables = {};
export const photoServerTables = {};
export const photoChanges = {};
export const photoCalls = {};
