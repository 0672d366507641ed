import { deleteCase, saveCase } from "./Changes";
import { evidenceCases } from "./EvidenceCase";
import type { EvidenceCase } from "./EvidenceCase";

export * from "./EvidenceCase";
export * from "./KeptSignal";

export type EvidenceRows = { evidenceCases: EvidenceCase };
export type EvidenceReason = "case_too_large";
export const evidenceTables = { evidenceCases };
export const evidenceChanges = { saveCase, deleteCase };
