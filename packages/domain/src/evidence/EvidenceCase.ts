import { z } from "zod";
import {
  WHOLE_TOKEN,
  doorOf,
  doorSchema,
  idSchema,
  textSchema,
  timeSchema,
} from "../core";
import type { Table } from "../core";
import { keptSignalSchema } from "./KeptSignal";

/** A PDF holds its photos inline, and a phone has to keep it all in memory. */
export const MAX_CASE_PHOTOS = 60;
const MAX_CASE_SIGNALS = 30;

export const evidenceCaseSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  title: textSchema(120).min(1, "required"),
  signalIds: z.array(z.string()).max(MAX_CASE_SIGNALS, "case_signals_full"),
  /** Those signals as they were when chosen. */
  signals: z.array(keptSignalSchema).max(MAX_CASE_SIGNALS),
  photoIds: z.array(idSchema).max(MAX_CASE_PHOTOS, "case_photos_full"),
  createdBy: idSchema,
  createdAt: timeSchema,
  door: doorSchema,
});
export type EvidenceCase = z.infer<typeof evidenceCaseSchema>;

/** What an admin chooses. */
export const caseFormSchema = evidenceCaseSchema.pick({
  title: true,
  signalIds: true,
  photoIds: true,
});

export const evidenceCases: Table<EvidenceCase> = {
  schema: evidenceCaseSchema,
  access: {
    owner: "admins",
    ownerAlters: [...caseFormSchema.keyof().options, "signals"],
    ownerRemoves: true,
    derived: ["door"],
  },
  scopes: () => [WHOLE_TOKEN],
  following: "admins",
  lookup: { field: "pinId" },
  onPin: { moved: (row, pin) => ({ ...row, door: doorOf(pin) }) },
  backup: "restore",
  erased: () => null,
};
