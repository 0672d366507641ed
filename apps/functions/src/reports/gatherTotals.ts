import { reportServerTables } from "@hailstep/domain";
import { uniqBy } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import type { Firestore } from "firebase-admin/firestore";
import { isOverLimit, logFault, readWorkspace, tableRef } from "../core";
import type { Schedule } from "../core";
import { startJob } from "../jobs";
import type { Job } from "../jobs";
import { WHOLE_TEAM, teamTotalsOf, totalsIn } from "./StoredTotals";

const PAGE = 100;

type Collection = keyof typeof reportServerTables;
type Period = { workspaceId: string; start: string };

function gatherPeriod(
  db: Firestore,
  collection: Collection,
  { workspaceId, start }: Period,
): Promise<void> {
  const all = tableRef(db, workspaceId, collection);
  return db.runTransaction(async (transaction) => {
    const workspace = await readWorkspace(db, workspaceId, transaction);
    if (!workspace || workspace.pausedBy || workspace.deletedAt) return;
    const held = await transaction.get(all.where("start", "==", start));
    const gathered = teamTotalsOf(start, totalsIn(held));
    for (const { id, ref } of held.docs) {
      if (!gathered.some((total) => total.id === id)) transaction.delete(ref);
    }
    gathered.forEach((total) => transaction.set(all.doc(total.id), total));
  });
}

/**
 * A push adds to its rep's own totals, so that a crew contends for no document.
 * This moves those into the team's, so that a report does not read one per rep.
 */
export const gather: Job<Collection, [repId: string, path: string]> = {
  kind: "gather",
  async step(collection, after, { db }) {
    const repsOwn = db
      .collectionGroup(collection)
      .where("repId", ">", WHOLE_TEAM)
      .orderBy("repId")
      .orderBy(FieldPath.documentId())
      .select("repId", "start")
      .limit(PAGE);
    const page = after ? repsOwn.startAfter(...after) : repsOwn;
    const { docs } = await page.get();
    const periods = docs.map((stored): Period => ({
      workspaceId: stored.ref.parent.parent?.id ?? "",
      start: stored.get("start"),
    }));
    for (const period of uniqBy(periods, (p) => p.workspaceId + p.start)) {
      await gatherPeriod(db, collection, period).catch((error: unknown) => {
        if (!isOverLimit(error)) throw error;
        logFault("A period's totals are too large to gather", error, period);
      });
    }
    const last = docs[PAGE - 1];
    return { cursor: last ? [last.get("repId"), last.ref.path] : null };
  },
};

export const gatherTotals: Schedule = {
  name: "gatherTotals",
  schedule: "every 1 hours",
  async run(server) {
    for (const params of Object.keys(reportServerTables) as Collection[]) {
      const id = `${gather.kind}_${params}`;
      await startJob(server, gather, { id, workspaceId: null, params });
    }
  },
};
