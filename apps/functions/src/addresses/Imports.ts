import { FORMAT } from "@hailstep/domain";
import type { Import } from "@hailstep/domain";
import type { DocumentReference, WriteBatch } from "firebase-admin/firestore";
import { Refusal, tableRef } from "../core";
import type { MemberContext } from "../core";
import type { RowTarget } from "../rows";

/** An import's record as it was read. */
export type HeldImport = Import & {
  /** The commit fails if the record has changed since. */
  stage(batch: WriteBatch, fields: Partial<Import>): void;
};

export function importRef(
  { db, workspace }: RowTarget,
  importId: string,
): DocumentReference {
  return tableRef(db, workspace.id, "imports").doc(importId);
}

/** With `states`, it refuses an import that is in none of them. */
export async function holdImport(
  target: RowTarget,
  importId: string,
  states?: Import["state"][],
): Promise<HeldImport> {
  const stored = await importRef(target, importId).get();
  const record = stored.data() as Import | undefined;
  if (!record) throw new Refusal("not_found");
  if (states?.includes(record.state) === false) {
    throw new Refusal("import_closed");
  }
  return {
    ...record,
    stage: (batch, fields) =>
      batch.update(stored.ref, fields, { lastUpdateTime: stored.updateTime }),
  };
}

/** The import that a repeated call began. The id of any other is refused. */
export function repeated(
  { userId }: MemberContext,
  held: Import,
  kind: Import["kind"],
): Import {
  if (held.createdBy !== userId || held.kind !== kind)
    throw new Refusal("id_taken");
  return held;
}

export function newImport(
  { userId, now }: MemberContext,
  start: Omit<Import, "parts" | "counts" | "createdBy" | "createdAt">,
): Import & { format: number } {
  return {
    ...start,
    format: FORMAT,
    parts: 0,
    counts: { added: 0, filled: 0, skipped: 0, unplaced: 0, kept: 0 },
    createdBy: userId,
    createdAt: now().toISOString(),
  };
}
