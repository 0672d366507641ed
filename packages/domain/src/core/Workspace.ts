import { z } from "zod";
import { idSchema, timeSchema } from "./Fields";
import { knownZone } from "./Zones";

export const workspaceNameSchema = z
  .string()
  .trim()
  .min(3, "workspace_name_length")
  .max(60, "workspace_name_length");

export const timeZoneSchema = z
  .string()
  .max(60)
  // One phone's "US/Eastern" is a name that other phones refuse.
  .overwrite((zone) => (zone.startsWith("US/") && knownZone(zone)) || zone)
  .refine(knownZone, "time_zone_unknown");

export const workspaceSchema = z.object({
  id: idSchema,
  name: workspaceNameSchema,
  ownerId: idSchema,
  createdAt: timeSchema,
  deletedAt: timeSchema.nullable(),
  timeZone: z.string(),
  /** Rises with each restore. A device that sees it rise pulls afresh. */
  epoch: z.int(),
  /** The job that has paused all other writes, if one has. */
  pausedBy: z.string().nullable(),
});
export type Workspace = z.infer<typeof workspaceSchema>;
