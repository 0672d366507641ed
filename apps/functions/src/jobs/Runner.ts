import type { Reason } from "@hailstep/domain";
import { addDays } from "date-fns/addDays";
import { Timestamp } from "firebase-admin/firestore";
import { Refusal, isContention, logFault } from "../core";
import type { Server } from "../core";
import { LEASE_MS, jobRef } from "./Job";
import type { Job, JobContext, StoredJob } from "./Job";

/** A run takes no new step after this long, and hands over to a fresh one. */
const RUN_MS = 240_000;
/** With the waits between them, about an hour and about two minutes. */
const TRIES = { usual: 8, few: 3 };
const FIRST_RETRY_MS = 30_000;
const KEPT_DAYS = 7;

/** What a job was given may name a person, so that is not kept at all. */
function ended({ now }: Server): Partial<StoredJob> {
  const expiresAt = Timestamp.fromDate(addDays(now(), KEPT_DAYS));
  return { params: "null", cursor: "null", leaseUntil: null, expiresAt };
}

/** Takes one step, and gives what to store of it. */
async function advance(
  job: Job,
  stored: StoredJob,
  context: JobContext,
): Promise<Partial<StoredJob>> {
  const params: unknown = JSON.parse(stored.params);
  const from: unknown = JSON.parse(stored.cursor);
  const tries = Math.max(1, stored.tries);
  const most = job.givesUpSoon?.(from) ? TRIES.few : TRIES.usual;
  async function fail(reason: Reason): Promise<Partial<StoredJob>> {
    await job.abandon?.(params, from, context);
    return { ...ended(context), state: "failed", reason };
  }

  if (tries > most) return fail("server_error");
  try {
    const stepped = await job.step(params, from, context);
    const { cursor, progress = stored.progress, result = null } = stepped;
    return cursor === null
      ? { ...ended(context), state: "done", progress, result }
      : { cursor: JSON.stringify(cursor), progress, tries: 0 };
  } catch (error) {
    if (error instanceof Refusal) return fail(error.reason);
    const { id: jobId, kind } = stored;
    logFault("A job's step failed", error, { jobId, kind });
    if (tries === most) return fail("server_error");
    const wait = FIRST_RETRY_MS * 2 ** (tries - 1);
    return { tries, leaseUntil: context.now().getTime() + wait };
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
  const job = kinds.find(({ kind }) => kind === held.get("kind"));
  if (!job || stored.state !== "queued") return;

  // A write is refused once another run has claimed the job, which ends this one.
  const save = async (fields: Partial<StoredJob>): Promise<void> => {
    lastUpdateTime = (await ref.update(fields, { lastUpdateTime })).writeTime;
    stored = { ...stored, ...fields };
  };
  const start = server.now().getTime();
  try {
    const tries = stored.tries + 1;
    await save({ state: "running", tries, leaseUntil: start + LEASE_MS });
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
