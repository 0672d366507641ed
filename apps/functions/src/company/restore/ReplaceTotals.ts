import { FORMAT, tableNames, tallies, totalsOf } from "@hailstep/domain";
import type { Count, Edit } from "@hailstep/domain";
import { chunk } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { tableRef } from "../../core";
import type { RowTarget } from "../../rows";
import { collectionsThat } from "../backups/Backups";
import type { Files } from "./Pairs";
import { restoredRows } from "./Restored";

const BATCH_SIZE = 50;
const countedTables = tableNames.filter((name) => tallies.some((t) => t[name]));

/** By `<collection>/<id>`. */
async function recount(
  files: Files,
  timeZone: string,
): Promise<Map<string, Count>> {
  const sums = new Map<string, Count>();
  for (const table of countedTables) {
    for await (const { id, row } of restoredRows(files, table)) {
      const edit = { table, id, before: null, after: row } as Edit;
      for (const { counts, ...total } of totalsOf([edit], timeZone)) {
        const path = `${total.collection}/${total.id}`;
        const sum = sums.get(path) ?? { ...total, counts: {} };
        sums.set(path, sum);
        for (const [key, count] of Object.entries(counts)) {
          sum.counts[key] = (sum.counts[key] ?? 0) + count;
        }
      }
    }
  }
  return sums;
}

/**
 * Counts the restored rows from the files, and overwrites every total. So it is
 * safe to repeat, and mends totals that were wrong. Writes must be paused.
 */
export async function replaceTotals(
  files: Files,
  { db, workspace }: RowTarget,
): Promise<void> {
  const sums = await recount(files, workspace.timeZone);
  for (const collection of collectionsThat("recount")) {
    const held = await tableRef(db, workspace.id, collection).select().get();
    for (const { id } of held.docs) {
      // Emptied and not deleted, so that a device which follows it hears.
      const [path, empty] = [`${collection}/${id}`, { labels: {}, counts: {} }];
      if (!sums.has(path)) sums.set(path, { collection, id, ...empty });
    }
  }

  for (const some of chunk([...sums.values()], BATCH_SIZE)) {
    const batch = db.batch();
    for (const { collection, id, labels, counts } of some) {
      const fields = {
        ...labels,
        id,
        format: FORMAT,
        counts,
        revision: FieldValue.increment(1),
        syncedAt: FieldValue.serverTimestamp(),
      };
      const ref = tableRef(db, workspace.id, collection).doc(id);
      batch.set(ref, fields, { mergeFields: Object.keys(fields) });
    }
    await batch.commit();
  }
}
