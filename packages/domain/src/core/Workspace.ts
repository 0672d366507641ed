import { z } from "zod";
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

/** Stored at `workspaces/{id}`. */
export type Workspace = {
  id: string;
  name: string;
  ownerId: string;
  createdAt: string;
  deletedAt: string | null;
  timeZone: string;
  /** Rises with each restore. A device that sees it rise pulls afresh. */
  epoch: number;
  /** The job that has paused all other writes, if one has. */
  pausedBy: string | null;
};
