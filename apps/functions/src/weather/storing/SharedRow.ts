import { FORMAT, sharedTables } from "@hailstep/domain";
import type { SharedRows, SharedTableName } from "@hailstep/domain";
import { isEqual, union } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import type { DocumentData, DocumentSnapshot } from "firebase-admin/firestore";

export function sharedRowOf<T extends SharedTableName>(
  table: T,
  stored: DocumentSnapshot,
): SharedRows[T] {
  return sharedTables[table].schema.parse(stored.data());
}

export type SharedWrite = { path: string; data: DocumentData };

/**
 * The write that brings a row up to date, or none where it is. A row keeps each
 * token that it ever had, so whoever holds it hears of every later version.
 */
export function sharedWrite<T extends SharedTableName>(
  table: T,
  row: SharedRows[T],
  tokens: string[],
  stored: DocumentSnapshot | undefined,
): SharedWrite[] {
  const had = (stored?.get("scopes") ?? []) as string[];
  const scopes = union(had, tokens);
  const isCurrent =
    stored?.exists &&
    scopes.length === had.length &&
    isEqual(sharedRowOf(table, stored), row);
  if (isCurrent) return [];
  const stamp = {
    format: FORMAT,
    scopes,
    revision: Number(stored?.get("revision") ?? 0) + 1,
    syncedAt: FieldValue.serverTimestamp(),
  };
  return [{ path: `${table}/${row.id}`, data: { ...row, ...stamp } }];
}
