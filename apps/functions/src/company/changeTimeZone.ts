import type { DocumentData } from "firebase-admin/firestore";
import type { Handler } from "../core";
import type { Job, JobContext, Phase, PhaseCursor } from "../jobs";
import { inPhases } from "../jobs";
import { stageActivity } from "./Activity";
import { readyBackup, removeBackup } from "./backups/Backups";
import { checkFile } from "./backups/CheckFile";
import { copyTables, joinParts } from "./backups/CopyTables";
import type { CopyState } from "./backups/CopyTables";
import { startTidying } from "./backups/TidyBackups";
import { resume, startPaused, waitForPushes } from "./restore/Pause";
import type { Paused } from "./restore/Pause";
import { replaceTotals } from "./restore/ReplaceTotals";

type Given = { purpose: "recount"; timeZone: string };
type Params = Given & Paused;

const count: Phase<Params> = async (server, { workspaceId, timeZone }) => {
  const { db, jobId: backupId } = server;
  const backup = await readyBackup(db, { workspaceId, backupId });
  const file = await checkFile(server, backup);
  await replaceTotals(
    { server, saved: file, live: file },
    { db, workspace: { id: workspaceId, timeZone } },
  );
  return {};
};

async function end(
  context: JobContext,
  { workspaceId, userId, timeZone }: Params,
  hasCounted: boolean,
): Promise<void> {
  await removeBackup(context, { workspaceId, backupId: context.jobId });
  await resume(context, workspaceId, (transaction): DocumentData => {
    if (!hasCounted) return {};
    const doer = { ...context, userId, workspace: { id: workspaceId } };
    const deed = { kind: "time_zone_changed", to: timeZone } as const;
    stageActivity(transaction, doer, deed);
    return { timeZone };
  });
  await startTidying(context, { workspaceId });
}

/** Counts from a backup of its own, which reads any number of rows in steps. */
export const recount: Job<Params, PhaseCursor<CopyState>> = {
  kind: "recount",
  step: inPhases<Params, CopyState>(
    waitForPushes,
    copyTables,
    joinParts,
    count,
    (context, params) => end(context, params, true).then(() => ({})),
  ),
  abandon: (params, _, context) => end(context, params, false),
};

/** A knock's day depends on the zone, so every total is counted again. */
export const changeTimeZone: Handler<"changeTimeZone"> = (input, context) => {
  const given: Given = { purpose: "recount", timeZone: input.timeZone };
  return startPaused(context, recount, given);
};
