import type { Rows, TableName } from "@hailstep/domain";
import type { DocumentSnapshot } from "firebase-admin/firestore";

/** A stored row without the fields that only syncing uses. */
export function rowOf<T extends TableName>(stored: DocumentSnapshot): Rows[T] {
  const { format, scopes, revision, syncedAt, ...row } = stored.data() ?? {};
  return row as Rows[T];
}
