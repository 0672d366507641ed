import type { AnyRow } from "@hailstep/domain";
import { Refusal, workspaceRef } from "../../core";
import type { Phase } from "../../jobs";
import {
  atMoment,
  backedUpTables,
  backupRef,
  heldBackup,
  partKey,
  removeParts,
} from "./Backups";
import type { CopyParams, CopyState } from "./CopyTables";
import { rowsAt } from "./ReadFile";
import { putBackup } from "./WriteFile";

/** Joins the temporary files into the backup, which is then ready. */
export const joinParts: Phase<CopyParams, CopyState> = async (
  context,
  { workspaceId },
  { copying },
) => {
  const { db, jobId: backupId } = context;
  const backup = await heldBackup(db, { workspaceId, backupId });
  if (!backup || !copying) throw new Refusal("backup_missing");
  const keys = copying.parts.map((_, part) => partKey(backup, part));

  async function* rowsOf(table: string): AsyncGenerator<AnyRow> {
    for (const key of keys.filter((_, at) => copying?.parts[at] === table)) {
      for await (const { row } of rowsAt(context, key, 0)) yield row;
    }
  }

  const ref = backupRef(db, { workspaceId, backupId });
  if (!backup.isReady) {
    const home = workspaceRef(db, workspaceId);
    const stored = await atMoment(context, backup, (at) => at.get(home));
    const workspace = { ...stored.data(), id: workspaceId };
    const written = await putBackup(
      context,
      backup.fileKey,
      { createdAt: backup.createdAt, workspace },
      backedUpTables.map((table) => ({ table, rows: rowsOf(table) })),
    );
    await ref.update({ ...written, isReady: true });
  }
  await removeParts(context, backup);
  await ref.update({ parts: 0 });
  return {};
};
