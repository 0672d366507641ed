import { tableRef } from "../../core";
import type { Handler } from "../../core";
import { collectionsThat, readyBackup } from "../backups/Backups";

/** It only counts, at one read for each thousand rows. */
export const previewRestore: Handler<"previewRestore"> = async (
  ids,
  { db },
) => {
  const { rows, moment, createdAt } = await readyBackup(db, ids);
  const changes = await Promise.all(
    collectionsThat("restore").map(async (table) => {
      const all = tableRef(db, ids.workspaceId, table);
      const [now, since] = await Promise.all([
        all.count().get(),
        all.where("syncedAt", ">", moment).count().get(),
      ]);
      return {
        table,
        now: now.data().count,
        inBackup: rows[table] ?? 0,
        writtenSince: since.data().count,
      };
    }),
  );
  return {
    createdAt,
    changes: changes.filter((c) => c.writtenSince > 0 || c.now !== c.inBackup),
  };
};
