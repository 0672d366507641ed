import { delay } from "es-toolkit";
import type { DocumentData, Transaction } from "firebase-admin/firestore";
import { Refusal, workspaceRef } from "../../core";
import type { MemberContext } from "../../core";
import { stageJob, unfinishedJobs } from "../../jobs";
import type { Job, JobContext, Phase } from "../../jobs";
import { handOver } from "../../team/handOver";
import { placePins } from "../../territories/placePins";
import { searchBackups } from "../backups/findDeletedDoors";
import { tidyAgain } from "../backups/TidyBackups";
import { asOwner } from "../Owned";
import { countChanges } from "./previewRestore";

/** How long a push that was admitted before a pause can go on committing. */
const DRAIN_MS = 30_000;
const LONGEST_NAP_MS = 3000;
/** These only read, or wait out a pause. Any other job must end before one. */
const PATIENT_JOBS = [
  countChanges,
  handOver,
  placePins,
  searchBackups,
  tidyAgain,
].map(({ kind }) => kind);

export type Paused = { workspaceId: string; userId: string; pausedAt: number };

/** Starts a job that has the workspace to itself until it calls `resume`. */
export function startPaused<Params, Cursor>(
  context: MemberContext,
  job: Job<Params & Paused, Cursor>,
  given: Params,
): Promise<{ jobId: string }> {
  const { db, now, userId } = context;
  return asOwner(context, async (transaction, { id: workspaceId }) => {
    const { docs } = await transaction.get(unfinishedJobs(db, workspaceId));
    if (docs.some((other) => !PATIENT_JOBS.includes(other.get("kind")))) {
      throw new Refusal("workspace_busy");
    }
    const params = { ...given, workspaceId, userId, pausedAt: now().getTime() };
    const jobId = stageJob(transaction, context, job, { workspaceId, params });
    transaction.update(workspaceRef(db, workspaceId), { pausedBy: jobId });
    return { jobId };
  });
}

export const waitForPushes: Phase<Paused> = async ({ now }, { pausedAt }) => {
  const left = pausedAt + DRAIN_MS - now().getTime();
  if (left > 0) await delay(Math.min(left, LONGEST_NAP_MS));
  return { again: left > 0 };
};

/** Ends this job's pause, once, with the workspace's fields that `end` gives. */
export function resume(
  { db, jobId }: JobContext,
  workspaceId: string,
  end: (transaction: Transaction) => DocumentData,
): Promise<void> {
  const ref = workspaceRef(db, workspaceId);
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).get("pausedBy") !== jobId) return;
    transaction.update(ref, { ...end(transaction), pausedBy: null });
  });
}
