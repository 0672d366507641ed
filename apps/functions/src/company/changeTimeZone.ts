import type { DocumentData } from "firebase-admin/firestore";
import type { Handler } from "../core";
import type { Job, JobContext, Phase, PhaseCursor } from "../jobs";
import { inPhases } from "../jobs";
import { stageActivity } from "./Activity";
import { discardBackup } from "./backups/Backups";
import { startTidying } from "./backups/TidyBackups";
import { COPY_LIVE_ROWS, checked, isUnaltered } from "./restore/LiveCopy";
import type { LiveState } from "./restore/LiveCopy";
import { resume, startPaused, waitForPushes } from "./restore/Pause";
import type { Paused } from "./restore/Pause";
import { replaceTotals } from "./restore/ReplaceTotals";

type Given = { purpose: "recount"; timeZone: string };
type Params = Given & Paused;

const count: Phase<Params, LiveState> = async (server, params, state) => {
  const { workspaceId: id, timeZone } = params;
  const live = checked(state.live);
  await replaceTotals(
    { server, saved: live, live },
    { db: server.db, workspace: { id, timeZone } },
  );
  return {};
};

async function end(
  context: JobContext,
  { workspaceId, userId, timeZone }: Params,
  hasCounted: boolean,
): Promise<void> {
  await discardBackup(context.db, { workspaceId, backupId: context.jobId });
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
export const recount: Job<Params, PhaseCursor<LiveState>> = {
  kind: "recount",
  givesUpSoon: isUnaltered,
  step: inPhases<Params, LiveState>({
    waitForPushes,
    ...COPY_LIVE_ROWS,
    count,
    end: (context, params) => end(context, params, true).then(() => ({})),
  }),
  abandon: (params, _, context) => end(context, params, false),
};

/** A knock's day depends on the zone, so every total is counted again. */
export const changeTimeZone: Handler<"changeTimeZone"> = (input, context) => {
  const given: Given = { purpose: "recount", timeZone: input.timeZone };
  return startPaused(context, recount, given);
};
