export type EvidenceRows = Record<never, never>;
export const evidenceTables = {};
export const evidenceChanges = {};
