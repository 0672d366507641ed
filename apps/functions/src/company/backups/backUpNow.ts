import { readWorkspace, refuseWhilePaused } from "../../core";
import type { Handler } from "../../core";
import { inPhases, stageJob, unfinishedJobs } from "../../jobs";
import type { Job, PhaseCursor } from "../../jobs";
import { stageActivity } from "../Activity";
import { discardBackup } from "./Backups";
import { copyTables } from "./CopyTables";
import type { CopyParams, CopyState } from "./CopyTables";
import { joinParts } from "./JoinParts";
import { startTidying } from "./TidyBackups";

export const backUp: Job<CopyParams, PhaseCursor<CopyState>> = {
  kind: "backUp",
  givesUpSoon: () => true,
  step: inPhases({
    copyTables,
    joinParts,
    async tidy(context, { workspaceId }) {
      await startTidying(context, { workspaceId });
      return {};
    },
  }),
  async abandon({ workspaceId }, _, context) {
    await discardBackup(context.db, { workspaceId, backupId: context.jobId });
    await startTidying(context, { workspaceId });
  },
};

/** A second call joins the backup that is under way. */
export const backUpNow: Handler<"backUpNow"> = ({ workspaceId }, context) => {
  const { db, userId } = context;
  return db.runTransaction(async (transaction) => {
    refuseWhilePaused(await readWorkspace(db, workspaceId, transaction));
    const { docs } = await transaction.get(unfinishedJobs(db, workspaceId));
    const running = docs.find((job) => job.get("kind") === backUp.kind);
    if (running) return { jobId: running.id };

    stageActivity(transaction, context, { kind: "backed_up" });
    const params: CopyParams = { workspaceId, userId, purpose: "asked" };
    const start = { workspaceId, params };
    return { jobId: stageJob(transaction, context, backUp, start) };
  });
};
