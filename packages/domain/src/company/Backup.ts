import { z } from "zod";
import { idSchema, timeSchema } from "../core";

export const BACKUPS_KEPT = 10;

export const backupSchema = z.object({
  /** The id of the job that made it. */
  id: idSchema,
  workspaceId: idSchema,
  fileKey: z.string(),
  /** The one moment that all its tables were read at. */
  createdAt: timeSchema,
  createdBy: idSchema,
  /** A `recount` one is never listed, and goes when its job ends. */
  purpose: z.enum(["asked", "safety", "recount"]),
  sizeBytes: z.int(),
  /** How many rows each table has. */
  rows: z.record(z.string(), z.int()),
});
export type Backup = z.infer<typeof backupSchema>;

/** What a restore would do to one table. */
export const tableChangeSchema = z.object({
  table: z.string(),
  now: z.int(),
  inBackup: z.int(),
  /** Rows added or altered since the backup, whose later state is undone. */
  writtenSince: z.int(),
});
export type TableChange = z.infer<typeof tableChangeSchema>;
