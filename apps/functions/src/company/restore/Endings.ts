import { isAdmin } from "@hailstep/domain";
import type { Deed, Reason, Rows } from "@hailstep/domain";
import { FieldValue } from "firebase-admin/firestore";
import { notify } from "../../inbox";
import type { JobContext } from "../../jobs";
import { activeTeam } from "../../team/ActiveTeam";
import { stageActivity } from "../Activity";
import { discardBackup } from "../backups/Backups";
import { startTidying } from "../backups/TidyBackups";
import { resume } from "./Pause";
import type { Paused } from "./Pause";

type Restoring = Paused & { sourceId: string };

/** Ends a restore that has altered nothing. */
export async function callOff(
  context: JobContext,
  { workspaceId, sourceId }: Restoring,
): Promise<void> {
  await discardBackup(context.db, { workspaceId, backupId: context.jobId });
  await resume(context, workspaceId, () => ({}));
  await startTidying(context, { workspaceId, spared: sourceId });
}

/** Ends a restore with a new epoch, so that phones pull afresh. */
export async function reopen(
  context: JobContext,
  { workspaceId, userId, sourceId }: Restoring,
  deed: Deed,
): Promise<void> {
  await resume(context, workspaceId, (transaction) => {
    const doer = { ...context, userId, workspace: { id: workspaceId } };
    stageActivity(transaction, doer, deed);
    return { epoch: FieldValue.increment(1) };
  });
  await startTidying(context, { workspaceId, spared: sourceId });
}

/**
 * Ends a restore partway. Both backups stay for the owner to choose from, and
 * the admins get a message, since nobody may be watching the job any more.
 */
export async function breakOff(
  context: JobContext,
  restoring: Restoring,
  backupAt: string,
): Promise<Reason> {
  const { workspaceId } = restoring;
  const content = { kind: "restore_unfinished", backupAt } as const;
  await reopen(context, restoring, content);
  const { docs } = await activeTeam(context.db, workspaceId).get();
  const news = { id: context.jobId, workspaceId, content };
  await Promise.all(
    docs
      .filter((stored) => isAdmin(stored.data() as Rows["teammates"]))
      .map((admin) => notify(context, admin.id, news)),
  );
  return "restore_unfinished";
}
