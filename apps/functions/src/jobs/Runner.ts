import type { Reason } from "@hailstep/domain";
import { addDays } from "date-fns/addDays";
import { millisecondsInHour } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";
import { Refusal, isContention, logFault } from "../core";
import type { Server } from "../core";
import { LEASE_MS, jobRef } from "./Job";
import type { Job, JobContext, StoredJob } from "./Job";

/** A run takes no new step after this long, and hands over to a fresh one. */
const RUN_MS = 240_000;
/** It does not grow, so that a pause ends soon after the outage that caused it. */
const RETRY_MS = 30_000;
const FEWEST_TRIES = 3;
const KEPT_DAYS = 7;

/** What a job was given may name a person, so that is not kept at all. */
function ended({ now }: Server): Partial<StoredJob> {
  const expiresAt = Timestamp.fromDate(addDays(now(), KEPT_DAYS));
  return { params: "null", cursor: "null", leaseUntil: null, expiresAt };
}

/** Stands for a kind that a deployment under way is yet to bring, or has taken. */
const UNKNOWN: Job = {
  kind: "unknown",
  step: () => Promise.reject(new Error("No job is of this kind")),
};

/** Takes one step, and gives what to store of it. */
async function advance(
  job: Job,
  stored: StoredJob,
  context: JobContext,
): Promise<Partial<StoredJob>> {
  const params: unknown = JSON.parse(stored.params);
  const from: unknown = JSON.parse(stored.cursor);
  const tries = Math.max(1, stored.tries);
  const now = context.now().getTime();
  const failingSince = stored.failingSince ?? now;
  const mayGiveUp =
    job.givesUpSoon?.(from) || now - failingSince >= millisecondsInHour;
  async function fail(cause: Reason): Promise<Partial<StoredJob>> {
    const reason = (await job.abandon?.(params, from, context)) ?? cause;
    return { ...ended(context), state: "failed", reason };
  }

  if (mayGiveUp && tries > FEWEST_TRIES) return fail("server_error");
  try {
    const stepped = await job.step(params, from, context);
    const { cursor, progress = stored.progress, result = null } = stepped;
    return cursor === null
      ? { ...ended(context), state: "done", progress, result }
      : {
          cursor: JSON.stringify(cursor),
          progress,
          tries: 0,
          failingSince: null,
        };
  } catch (error) {
    if (error instanceof Refusal) return fail(error.reason);
    const { id: jobId, kind } = stored;
    logFault("A job's step failed", error, { jobId, kind });
    if (mayGiveUp && tries === FEWEST_TRIES) return fail("server_error");
    const leaseUntil = context.now().getTime() + RETRY_MS;
    return { tries, failingSince, leaseUntil };
  }
}

/** Claims a queued job and steps it until it ends, fails or runs out of time. */
export async function runJob(
  server: Server,
  kinds: readonly Job[],
  jobId: string,
  runMs = RUN_MS,
): Promise<void> {
  const ref = jobRef(server.db, jobId);
  const held = await ref.get();
  let stored = held.data() as StoredJob;
  let lastUpdateTime = held.updateTime;
  if (held.get("state") !== "queued") return;
  const job = kinds.find(({ kind }) => kind === stored.kind) ?? UNKNOWN;

  // A write is refused once another run has claimed the job, which ends this one.
  const save = async (fields: Partial<StoredJob>): Promise<void> => {
    lastUpdateTime = (await ref.update(fields, { lastUpdateTime })).writeTime;
    stored = { ...stored, ...fields };
  };
  const start = server.now().getTime();
  try {
    await save({
      state: "running",
      tries: stored.tries + 1,
      // A run that died could not note that it had failed.
      failingSince: stored.tries > 0 ? (stored.failingSince ?? start) : null,
      leaseUntil: start + LEASE_MS,
    });
    do {
      const stepped = await advance(job, stored, { ...server, jobId });
      await save(stepped);
      if (stepped.state || stepped.tries) return;
    } while (server.now().getTime() - start < runMs);
    await save({ state: "queued" });
  } catch (error) {
    if (!isContention(error)) throw error;
  }
}
