import { z } from "zod";
import { workspaceSummarySchema } from "../accounts";
import {
  idSchema,
  inWorkspace,
  nothing,
  startedJob,
  textSchema,
  timeSchema,
  timeZoneSchema,
  workspaceNameSchema,
} from "../core";
import { activitySchema } from "./Activity";
import { backupSchema } from "./Backup";

const ofBackup = inWorkspace.extend({ backupId: idSchema });
const typedSchema = z.string().max(300);

export const companyCalls = {
  backUpNow: { access: "admin", input: inWorkspace, output: startedJob },
  listBackups: {
    access: "admin",
    input: inWorkspace,
    output: z.object({
      /** Newest first. */
      backups: z.array(backupSchema),
      /** The backup that is being made, if one is. */
      jobId: z.string().nullable(),
    }),
  },
  downloadBackup: {
    access: "admin",
    input: ofBackup,
    output: z.object({ url: z.url() }),
  },
  /** The job's result is a `TableChange` for each table that would change. */
  previewRestore: {
    access: "owner",
    input: ofBackup,
    output: startedJob.extend({ createdAt: timeSchema }),
  },
  restoreBackup: { access: "owner", input: ofBackup, output: startedJob },
  renameWorkspace: {
    access: "owner",
    input: inWorkspace.extend({ name: workspaceNameSchema }),
    output: nothing,
  },
  changeTimeZone: {
    access: "owner",
    input: inWorkspace.extend({ timeZone: timeZoneSchema }),
    output: startedJob,
  },
  transferOwnership: {
    access: "owner",
    input: inWorkspace.extend({ userId: idSchema }),
    output: nothing,
  },
  deleteWorkspace: {
    access: "owner",
    input: inWorkspace.extend({ typedName: typedSchema }),
    output: nothing,
  },
  takeBackWorkspace: {
    // A deleted workspace admits no member, not even its owner.
    access: "user",
    input: inWorkspace,
    output: workspaceSummarySchema,
  },
  deleteAccount: {
    access: "user",
    input: z.strictObject({ typedEmail: typedSchema }),
    output: nothing,
  },
  /** The job's result is a list of `DeletedDoor`. */
  findDeletedDoors: {
    access: "admin",
    input: inWorkspace.extend({ text: textSchema(200).min(1, "required") }),
    output: startedJob,
  },
  eraseHomeowner: {
    access: "admin",
    input: inWorkspace.extend({ pinId: idSchema }),
    output: nothing,
  },
  listActivity: {
    access: "admin",
    input: inWorkspace.extend({ after: idSchema.nullable() }),
    output: z.object({
      /** Newest first, each with the address of the invite that it names. */
      entries: z.array(activitySchema.extend({ email: z.string().nullable() })),
      next: idSchema.nullable(),
    }),
  },
} as const;
