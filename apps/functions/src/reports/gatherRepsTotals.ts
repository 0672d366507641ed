import type { PeriodCollection } from "@hailstep/domain";
import { FieldPath } from "firebase-admin/firestore";
import type { Firestore, Query } from "firebase-admin/firestore";
import type { Schedule } from "../core";
import { startJob } from "../jobs";
import type { Job } from "../jobs";
import { PAGE, gatherPeriods, periodOf } from "./Gathering";
import { WHOLE_TEAM } from "./StoredTotals";

function repsOwn(db: Firestore, collection: PeriodCollection): Query {
  return db
    .collectionGroup(collection)
    .where("repId", ">", WHOLE_TEAM)
    .orderBy("repId")
    .orderBy(FieldPath.documentId())
    .select("repId", "start");
}

export const gather: Job<PeriodCollection, [repId: string, path: string]> = {
  kind: "gather",
  async step(collection, after, { db }) {
    const first = repsOwn(db, collection).limit(PAGE);
    const { docs } = await (after ? first.startAfter(...after) : first).get();
    await gatherPeriods(
      db,
      docs.map((own) => periodOf(own, { collection, start: own.get("start") })),
    );
    const last = docs[PAGE - 1];
    return { cursor: last ? [last.get("repId"), last.ref.path] : null };
  },
};

/**
 * A restore or a territory's job leaves a document for each rep and period,
 * all of which a report has to read until they are gathered.
 */
export const gatherRepsTotals: Schedule = {
  name: "gatherRepsTotals",
  schedule: "every 1 minutes",
  async run(server) {
    for (const params of ["weekTotals", "monthTotals"] as const) {
      if ((await repsOwn(server.db, params).limit(1).get()).empty) continue;
      const id = `${gather.kind}_${params}`;
      await startJob(server, gather, { id, workspaceId: null, params });
    }
  },
};
