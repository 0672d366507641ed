import type { TableChange } from "@hailstep/domain";
import { tableRef } from "../../core";
import type { Handler } from "../../core";
import { startJob } from "../../jobs";
import type { Job } from "../../jobs";
import { collectionsThat, readyBackup } from "../backups/Backups";
import type { BackupIds } from "../backups/Backups";

const TABLES = collectionsThat("restore");

function isChanged({ now, inBackup, writtenSince }: TableChange): boolean {
  return writtenSince > 0 || now !== inBackup;
}

/** A count goes through every row's index entry, so each table is a step. */
export const countChanges: Job<BackupIds, TableChange[]> = {
  kind: "countChanges",
  givesUpSoon: () => true,
  async step(ids, before, { db }) {
    const { rows, moment } = await readyBackup(db, ids);
    const table = TABLES[before?.length ?? 0] ?? "";
    const all = tableRef(db, ids.workspaceId, table);
    const [now, since] = await Promise.all([
      all.count().get(),
      all.where("syncedAt", ">", moment).count().get(),
    ]);
    const counted = (before ?? []).concat({
      table,
      now: now.data().count,
      inBackup: rows[table] ?? 0,
      writtenSince: since.data().count,
    });
    const progress = { done: counted.length, total: TABLES.length };
    return counted.length < TABLES.length
      ? { cursor: counted, progress }
      : { cursor: null, progress, result: counted.filter(isChanged) };
  },
};

export const previewRestore: Handler<"previewRestore"> = async (
  params,
  context,
) => {
  const { workspaceId, createdAt } = await readyBackup(context.db, params);
  const jobId = await startJob(context, countChanges, { workspaceId, params });
  return { createdAt, jobId };
};
