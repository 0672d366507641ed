import { FORMAT, refuse, runBatch, runChange } from "@hailstep/domain";
import type { Arrival, Batch, BatchResult, Count } from "@hailstep/domain";
import type { Dependencies } from "@hailstep/sync";
import { GrpcStatus } from "firebase-admin/firestore";
import type { DocumentReference, WriteResult } from "firebase-admin/firestore";
import { Contention, codeOf, isOverLimit, logFault, tableRef } from "../core";
import type { MemberContext } from "../core";
import { asRecent } from "../reports/RecentTotals";
import { NotLoaded, StoreView, stageEdits, stageTombstone } from "../rows";

export type Committed = BatchResult & { serverTime: number };

function receiptRef(context: MemberContext, id: string): DocumentReference {
  const receipts = tableRef(context.db, context.workspace.id, "receipts");
  return receipts.doc(`${id}_${context.userId}`);
}

async function readReceipts(
  context: MemberContext,
  ids: readonly string[],
): Promise<{ receipts: Map<string, string[]>; readTime: number }> {
  const refs = ids.map((id) => receiptRef(context, id));
  const stored = refs.length > 0 ? await context.db.getAll(...refs) : [];
  const found = stored.filter(({ exists }) => exists);
  return {
    receipts: new Map(found.map((r) => [r.get("changeId"), r.get("notices")])),
    readTime: stored[0]?.readTime.toMillis() ?? 0,
  };
}

/** A fault in one change's code refuses that change alone. */
function runnerFor({ membership: actor, now }: MemberContext): Batch["run"] {
  const time = now().getTime();
  return (change, view, past) => {
    try {
      return runChange(change, { actor, view, past, now: time });
    } catch (error) {
      // Going on past a row that is not loaded gathers the whole batch's wants.
      if (!(error instanceof NotLoaded)) {
        logFault("A change threw", error, { name: change.name });
      }
      return refuse("server_error");
    }
  };
}

async function commit(
  context: MemberContext,
  { edits, fleeting, receipts }: BatchResult,
  view: StoreView,
  regroup?: (totals: Count[]) => Count[],
): Promise<WriteResult | undefined> {
  const batch = context.db.batch();
  stageEdits(batch, context, edits, view, regroup);
  fleeting.forEach((trace) => stageTombstone(batch, context, trace));
  for (const [changeId, notices] of receipts) {
    const receipt = { format: FORMAT, changeId, notices };
    batch.create(receiptRef(context, changeId), receipt);
  }
  return (await batch.commit()).at(-1);
}

/** One try at committing some changes' rows and receipts, all or nothing. */
export async function commitBatch(
  context: MemberContext,
  arrivals: readonly Arrival[],
  stuck: readonly Dependencies[],
): Promise<Committed> {
  const ids = arrivals.filter((a) => !("refusal" in a)).map(({ id }) => id);
  const { receipts, readTime } = await readReceipts(context, ids);
  const view = new StoreView(context.db, context.workspace.id);
  const run = runnerFor(context);
  const ran = await view.resolve(() =>
    runBatch({ arrivals, view, past: view.past.read, receipts, stuck, run }),
  );

  // A change that was sent twice may have been refused for its own first effect.
  const refused = ran.results
    .filter(({ id, status }) => status === "refused" && ids.includes(id))
    .map(({ id }) => id);
  const landed = await readReceipts(context, refused);
  if (landed.receipts.size > 0) throw new Contention();
  if (ran.receipts.size === 0) return { ...ran, serverTime: readTime };

  const written = await commit(context, ran, view, asRecent).catch(
    (error: unknown) => {
      // A full or busy shard must hold up no knock, so the reps' own totals take it.
      if (!isOverLimit(error) && codeOf(error) !== GrpcStatus.ABORTED)
        throw error;
      return commit(context, ran, view);
    },
  );
  return { ...ran, serverTime: written?.writeTime.toMillis() ?? readTime };
}
