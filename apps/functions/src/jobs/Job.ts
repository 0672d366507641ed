import { FORMAT } from "@hailstep/domain";
import type { JobStatus, Reason } from "@hailstep/domain";
import type {
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
} from "firebase-admin/firestore";
import { v4 as uuid } from "uuid";
import { amend } from "../core";
import type { Server } from "../core";
import type { Writer } from "../rows";

export type JobContext = Server & { jobId: string };

/** `cursor` is where the next step starts, or null when the work is done. */
type Stepped<Cursor> = Partial<Pick<JobStatus, "progress" | "result">> & {
  cursor: Cursor | null;
};

/**
 * Work too long for one call. A step takes under four minutes and is safe to
 * repeat. A thrown `Refusal` ends the job; after any other error it is retried.
 * A job can outlive a deployment, so a step must take the last release's cursors.
 */
export type Job<Params = unknown, Cursor = unknown> = {
  kind: string;
  step(
    params: Params,
    cursor: Cursor | null,
    context: JobContext,
  ): Promise<Stepped<Cursor>>;
  /** Whether people wait on this step, and lose nothing if the job ends there. */
  givesUpSoon?(cursor: Cursor | null): boolean;
  /** Tidies up before the job is marked as failed, and may give a better reason. */
  abandon?(
    params: Params,
    cursor: Cursor | null,
    context: JobContext,
  ): Promise<Reason> | Promise<void>;
};

export type StoredJob = JobStatus & {
  format: number;
  /** Both as JSON. */
  params: string;
  cursor: string;
  /** Runs begun since a step last succeeded. */
  tries: number;
  /** In ms. Past it, an unfinished job counts as dead. Null once it has ended. */
  leaseUntil: number | null;
  createdAt: string;
  /** When Firestore deletes it. Null until it has ended. */
  expiresAt: Timestamp | null;
};

export const JOB_TIMEOUT_SECONDS = 540;
export const LEASE_MS = (JOB_TIMEOUT_SECONDS + 30) * 1000;

type Start<Params> = { workspaceId: string | null; params: Params };

export function jobRef(db: Firestore, id: string): DocumentReference {
  return db.collection("jobs").doc(id);
}

export function unfinishedJobs(db: Firestore, workspaceId: string): Query {
  return db
    .collection("jobs")
    .where("workspaceId", "==", workspaceId)
    .where("state", "in", ["queued", "running"]);
}

function queuedJob(
  id: string,
  kind: string,
  { workspaceId, params }: Start<unknown>,
  now: Date,
): StoredJob {
  return {
    format: FORMAT,
    id,
    kind,
    workspaceId,
    params: JSON.stringify(params),
    cursor: "null",
    state: "queued",
    progress: { done: 0, total: null },
    reason: null,
    result: null,
    failingSince: null,
    tries: 0,
    leaseUntil: now.getTime() + LEASE_MS,
    createdAt: now.toISOString(),
    expiresAt: null,
  };
}

/** Adds a job to a batch or transaction, so that it starts with that commit. */
export function stageJob<Params, Cursor>(
  writer: Writer,
  { db, now }: Server,
  job: Job<Params, Cursor>,
  start: Start<Params>,
): string {
  const id = uuid();
  writer.create(jobRef(db, id), queuedJob(id, job.kind, start, now()));
  return id;
}

/** Starts a job, unless one with this id is still under way. */
export async function startJob<Params, Cursor>(
  { db, now }: Server,
  job: Job<Params, Cursor>,
  { id = uuid(), ...start }: Start<Params> & { id?: string },
): Promise<string> {
  await amend<StoredJob>(jobRef(db, id), (held) =>
    held?.leaseUntil ? held : queuedJob(id, job.kind, start, now()),
  );
  return id;
}
