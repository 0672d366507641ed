import type { Firestore, Query } from "firebase-admin/firestore";
import { tableRef } from "../core";

export function activeTeam(db: Firestore, workspaceId: string): Query {
  return tableRef(db, workspaceId, "teammates").where("active", "==", true);
}
