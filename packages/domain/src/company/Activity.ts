import { z } from "zod";
import { idSchema, roleSchema, timeSchema } from "../core";

export const exportKindSchema = z.enum([
  "report",
  "pins",
  "visits",
  "deals",
  "contacts",
  "territories",
  "appointments",
]);
export type ExportKind = z.infer<typeof exportKindSchema>;

/** It names people and invites by id, so that erasing one leaves nothing here. */
const deedSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum([
      "joined",
      "left",
      "backed_up",
      "deleted",
      "taken_back",
      "account_deleted",
    ]),
  }),
  z.object({ kind: z.enum(["invited", "invite_revoked"]), inviteId: idSchema }),
  z.object({ kind: z.enum(["removed", "transferred"]), userId: idSchema }),
  z.object({
    kind: z.literal("role_changed"),
    userId: idSchema,
    role: roleSchema,
  }),
  z.object({ kind: z.literal("exported"), what: exportKindSchema }),
  z.object({
    kind: z.enum(["backup_downloaded", "restored", "restore_unfinished"]),
    backupAt: timeSchema,
  }),
  z.object({ kind: z.enum(["renamed", "time_zone_changed"]), to: z.string() }),
  z.object({ kind: z.literal("homeowner_erased"), pinId: idSchema }),
]);
export type Deed = z.infer<typeof deedSchema>;

export const activitySchema = z.object({
  id: idSchema,
  actorId: idSchema,
  at: timeSchema,
  deed: deedSchema,
});
export type Activity = z.infer<typeof activitySchema>;
