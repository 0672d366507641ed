import { BACKUPS_KEPT } from "@hailstep/domain";
import type { AnyRow } from "@hailstep/domain";
import { Refusal, tableRef, workspaceRef } from "../../core";
import type { Server } from "../../core";
import { jobRef, runLater, startJob } from "../../jobs";
import type { Job } from "../../jobs";
import { eraserOf, erasuresSince } from "../Erasures";
import { backupRef, listedBackups, removeBackup } from "./Backups";
import type { StoredBackup } from "./Backups";
import { checkFile } from "./CheckFile";
import { rowsAt } from "./ReadFile";
import { putBackup } from "./WriteFile";

type Params = {
  workspaceId: string;
  /** A backup that stays even if it is the oldest. */
  spared?: string;
};

/** Takes what has been erased since out of a file, and tells if there was any. */
export async function eraseFrom(
  server: Server,
  backup: StoredBackup,
): Promise<boolean> {
  const { erasures, readTime } = await erasuresSince(server.db, backup);
  if (erasures.length === 0) return false;
  const erase = eraserOf(erasures);
  const { key, header, offsets } = await checkFile(server, backup);

  async function* rowsOf(table: string): AsyncGenerator<AnyRow> {
    for await (const { row } of rowsAt(server, key, offsets[table])) {
      const left = erase(table, row);
      if (left) yield left;
    }
  }
  const tables = Object.keys(offsets).map((table) => ({
    table,
    rows: rowsOf(table),
  }));
  const written = await putBackup(server, key, header, tables);
  const ref = backupRef(server.db, { ...backup, backupId: backup.id });
  await ref.update({ ...written, erasedUpTo: readTime });
  return true;
}

/**
 * Keeps the newest backups, and erases from them. A workspace runs one at a
 * time and none beside a restore, so no file changes under its reader.
 */
export const tidyBackups: Job<Params, string[]> = {
  kind: "tidyBackups",
  async step({ workspaceId, spared }, cursor, server) {
    const { db } = server;
    // Whatever has paused the workspace starts this again when it ends.
    const workspace = await workspaceRef(db, workspaceId).get();
    if (workspace.get("pausedBy")) return { cursor: null };

    const all = tableRef(db, workspaceId, "backups");
    const discarded = await all.where("isDiscarded", "==", true).get();
    for (const { id: backupId } of discarded.docs) {
      await removeBackup(server, { workspaceId, backupId });
    }

    const unreadable = cursor ?? [];
    const backups = await listedBackups(db, workspaceId);
    const oldest = backups.filter(({ id }) => id !== spared).at(-1);
    if (oldest && backups.length > BACKUPS_KEPT) {
      await removeBackup(server, { workspaceId, backupId: oldest.id });
      return { cursor: unreadable };
    }
    for (const backup of backups.filter(({ id }) => !unreadable.includes(id))) {
      try {
        if (await eraseFrom(server, backup)) return { cursor: unreadable };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // It can be neither restored nor downloaded, and must not stop the rest.
        const ref = backupRef(db, { workspaceId, backupId: backup.id });
        await ref.update({ fault: error.reason });
        return { cursor: [...unreadable, backup.id] };
      }
    }
    return { cursor: null };
  },
};

export const tidyAgain: Job<Params, never> = {
  kind: "tidyAgain",
  async step(params, _, server) {
    await startTidying(server, params);
    return { cursor: null };
  },
};

export async function startTidying(
  server: Server,
  params: Params,
): Promise<void> {
  const { workspaceId } = params;
  const id = `${tidyBackups.kind}_${workspaceId}`;
  // A run that is under way may have taken its last look already.
  const isRunning =
    (await jobRef(server.db, id).get()).get("state") === "running";
  if (isRunning) await runLater(server, tidyAgain, params);
  else await startJob(server, tidyBackups, { id, workspaceId, params });
}
