import { evidenceCases } from "./EvidenceCase";
import type { EvidenceCase } from "./EvidenceCase";

export * from "./EvidenceCase";

export type EvidenceRows = { evidenceCases: EvidenceCase };
export const evidenceTables = { evidenceCases };
export const evidenceChanges = {};
