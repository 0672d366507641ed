import type { Edit, TableName } from "@hailstep/domain";
import { isEqual } from "es-toolkit";
import { keepPace, tableRef, untilUncontended } from "../../core";
import { stageEdit } from "../../rows";
import type { RowTarget } from "../../rows";
import type { Files, Position } from "./Pairs";
import { restoredRows } from "./Restored";

const BATCH_ROWS = 400;
/** A commit holds at most 10 MiB. */
const BATCH_LENGTH = 2_000_000;
const STEP_WRITES = 8000;
const STEP_ROWS = 200_000;

async function commit(
  { server }: Files,
  target: RowTarget,
  edits: readonly Edit[],
): Promise<void> {
  const { db, workspace } = target;
  const start = server.now().getTime();
  await untilUncontended(async () => {
    const stored = await db.getAll(
      ...edits.map((e) => tableRef(db, workspace.id, e.table).doc(e.id)),
      { fieldMask: ["revision", "scopes"] },
    );
    const batch = db.batch();
    edits.forEach((edit, at) => stageEdit(batch, target, edit, stored[at]));
    await batch.commit();
  });
  await keepPace(edits.length, server.now().getTime() - start);
}

/**
 * Writes some of a table's rows that differ from the backup, and leaves the
 * totals to `replaceTotals`. Without a `next`, the table is done.
 */
export async function putBackSome(
  files: Files,
  target: RowTarget,
  table: TableName,
  from: Position | undefined,
): Promise<{ compared: number; next?: Position }> {
  let edits: Edit[] = [];
  let [length, written, compared] = [0, 0, 0];
  let next: Position | undefined;

  for await (const pair of restoredRows(files, table, from)) {
    if (written >= STEP_WRITES || compared >= STEP_ROWS) {
      next = pair.position;
      break;
    }
    const { id, saved, live: before, row: after } = pair;
    if (saved) compared++;
    if (isEqual(before, after)) continue;
    written++;
    edits.push({ table, id, before, after } as Edit);
    length += JSON.stringify(after).length;
    if (edits.length >= BATCH_ROWS || length >= BATCH_LENGTH) {
      await commit(files, target, edits);
      [edits, length] = [[], 0];
    }
  }
  if (edits.length > 0) await commit(files, target, edits);
  return { compared, next };
}
