import { checkArrival } from "@hailstep/domain";
import type { Arrival, Edit } from "@hailstep/domain";
import type { Dependencies, PushResult } from "@hailstep/sync";
import {
  Refusal,
  isContention,
  isOverLimit,
  refuseWhilePaused,
  untilUncontended,
} from "../core";
import type { Handler, MemberContext } from "../core";
import { announce } from "../inbox";
import { commitBatch } from "./CommitBatch";
import type { Committed } from "./CommitBatch";

/** Changes in one commit: more while nobody else writes their rows, fewer when someone does. */
const BATCH = { first: 25, alone: 100, contended: 8 };
/** No batch starts later than this, so that the reply beats the app's time-out. */
const PUSH_MS = 15_000;

/** Commits the first of these changes, and as many more as the database takes. */
async function commitSome(
  context: MemberContext,
  arrivals: Arrival[],
  stuck: Dependencies[],
): Promise<Committed> {
  let size = arrivals.length;
  try {
    return await untilUncontended(() => {
      const some = arrivals.slice(0, size);
      size = BATCH.contended;
      return commitBatch(context, some, stuck);
    });
  } catch (error) {
    const [first] = arrivals;
    if (!first || !isOverLimit(error)) throw error;
    if (arrivals.length > 1) {
      const half = arrivals.slice(0, Math.ceil(arrivals.length / 2));
      return commitSome(context, half, stuck);
    }
    const behind = "refusal" in first ? stuck : [...stuck, first.dependencies];
    const refused: Arrival = { id: first.id, refusal: "server_error" };
    return commitBatch(context, [refused], behind);
  }
}

export const pushChanges: Handler<"pushChanges"> = async (input, context) => {
  if (input.authorId !== context.userId) throw new Refusal("signed_out");
  refuseWhilePaused(context.workspace);

  const arrivals = input.changes.map(checkArrival);
  const deadline = context.now().getTime() + PUSH_MS;
  const results: PushResult[] = [];
  const edits: Edit[] = [];
  let stuck: Dependencies[] = [];
  let size = BATCH.first;
  let isAlone = true;
  let serverTime = context.admittedAt;
  try {
    while (
      results.length < arrivals.length &&
      context.now().getTime() < deadline
    ) {
      const next = arrivals.slice(results.length, results.length + size);
      const committed = await commitSome(context, next, stuck);
      results.push(...committed.results);
      edits.push(...committed.edits);
      stuck = committed.stuck;
      isAlone &&= committed.results.length === size;
      size = isAlone ? BATCH.alone : BATCH.contended;
      serverTime = Math.max(serverTime, committed.serverTime);
    }
  } catch (error) {
    if (!isContention(error)) throw error;
  } finally {
    // A repeat is answered from receipts, and would announce nothing.
    await announce(context, edits);
  }

  for (const { id } of arrivals.slice(results.length)) {
    results.push({ id, status: "held" });
  }
  return { results, serverTime };
};
