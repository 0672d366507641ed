import type { Firestore, Query } from "firebase-admin/firestore";
import { tableRef } from "../core";

/** Unlike their Memberships, these rows stay active in a deleted workspace. */
export function activeTeam(db: Firestore, workspaceId: string): Query {
  return tableRef(db, workspaceId, "teammates").where("active", "==", true);
}
