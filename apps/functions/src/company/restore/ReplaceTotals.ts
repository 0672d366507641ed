import { addCount, tableNames, tallies, totalsOf } from "@hailstep/domain";
import type { Count, Edit } from "@hailstep/domain";
import { chunk } from "es-toolkit";
import { tableRef } from "../../core";
import { storedTotal } from "../../rows";
import type { RowTarget } from "../../rows";
import { collectionsThat } from "../backups/Backups";
import type { Files } from "./Pairs";
import { restoredRows } from "./Restored";

const BATCH_SIZE = 50;
const countedTables = tableNames.filter((name) => tallies.some((t) => t[name]));

async function recount(
  files: Files,
  timeZone: string,
): Promise<Map<string, Count>> {
  const sums = new Map<string, Count>();
  for (const table of countedTables) {
    for await (const { id, row } of restoredRows(files, table)) {
      const edit = { table, id, before: null, after: row } as Edit;
      totalsOf([edit], timeZone).forEach((count) => addCount(sums, count));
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
      addCount(sums, { collection, id, labels: {}, counts: {} });
    }
  }

  for (const some of chunk([...sums.values()], BATCH_SIZE)) {
    const batch = db.batch();
    for (const total of some) {
      const fields = storedTotal(total);
      const ref = tableRef(db, workspace.id, total.collection).doc(total.id);
      batch.set(ref, fields, { mergeFields: Object.keys(fields) });
    }
    await batch.commit();
  }
}
