import { FORMAT, anyTable, totalsOf, traceOf } from "@hailstep/domain";
import type {
  Count,
  Edit,
  TableName,
  Trace,
  Workspace,
} from "@hailstep/domain";
import type { Tombstone } from "@hailstep/sync";
import { FieldValue } from "firebase-admin/firestore";
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Precondition,
} from "firebase-admin/firestore";
import { tableRef } from "../core/Paths";

/** A batch or a transaction. */
export type Writer = {
  create(ref: DocumentReference, data: DocumentData): unknown;
  set(
    ref: DocumentReference,
    data: DocumentData,
    how: { merge: true },
  ): unknown;
  update(
    ref: DocumentReference,
    data: DocumentData,
    only: Precondition,
  ): unknown;
  delete(ref: DocumentReference, only: Precondition): unknown;
};

export type RowTarget = {
  db: Firestore;
  workspace: Pick<Workspace, "id" | "timeZone">;
};

/** The document that an edit's `before` was read from. */
type Originals = {
  snapshotOf(table: TableName, id: string): DocumentSnapshot | undefined;
};

type Stamp = { format: number; revision: number; syncedAt: FieldValue };

function stampAfter(stored?: DocumentSnapshot): Stamp {
  return {
    format: FORMAT,
    // Starting from the clock puts a row made anew above its own tombstone.
    revision: Math.max(Number(stored?.get("revision") ?? 0) + 1, Date.now()),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

export function stageTombstone(
  writer: Writer,
  { db, workspace }: RowTarget,
  trace: Trace,
  stamp = stampAfter(),
): void {
  const tombstone: Tombstone = { ...stamp, ...trace };
  writer.create(tableRef(db, workspace.id, "tombstones").doc(), tombstone);
}

/** One row without its totals, for a caller that counts them all again. */
export function stageEdit(
  writer: Writer,
  target: RowTarget,
  edit: Edit,
  stored: DocumentSnapshot | undefined,
): void {
  const { table, id, after } = edit;
  const ref = tableRef(target.db, target.workspace.id, table).doc(id);
  const scopes = after ? anyTable(table).scopes(after) : [];
  const stamp = stampAfter(stored);
  if (!stored?.exists) {
    if (after) writer.create(ref, { ...after, ...stamp, scopes });
    return;
  }

  const unchanged = { lastUpdateTime: stored.updateTime };
  if (after) writer.update(ref, { ...after, ...stamp, scopes }, unchanged);
  else writer.delete(ref, unchanged);

  const trace = traceOf(edit, stored.get("scopes"));
  if (trace) stageTombstone(writer, target, trace, stamp);
}

export function storedTotal({
  id,
  labels,
  counts,
}: Omit<Count, "collection">): DocumentData {
  return {
    ...labels,
    id,
    format: FORMAT,
    counts,
    revision: FieldValue.increment(1),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

/** Adds to totals without reading them, so that writers never race for one. */
export function stageTotals(
  writer: Writer,
  { db, workspace }: RowTarget,
  totals: readonly Count[],
): void {
  for (const { collection, id, labels, counts } of totals) {
    const increments = Object.entries(counts).map(([name, count]) => [
      name,
      FieldValue.increment(count),
    ]);
    writer.set(
      tableRef(db, workspace.id, collection).doc(id),
      storedTotal({ id, labels, counts: Object.fromEntries(increments) }),
      { merge: true },
    );
  }
}

/**
 * Every server write of a synced row passes through here, which alone sets
 * scopes, `syncedAt`, tombstones and totals. The commit fails if any of the
 * rows has changed since it was read.
 */
export function stageEdits(
  writer: Writer,
  target: RowTarget,
  edits: readonly Edit[],
  originals: Originals,
  regroup = (totals: Count[]): Count[] => totals,
): void {
  for (const edit of edits) {
    stageEdit(writer, target, edit, originals.snapshotOf(edit.table, edit.id));
  }
  const totals = totalsOf(edits, target.workspace.timeZone);
  stageTotals(writer, target, regroup(totals));
}
