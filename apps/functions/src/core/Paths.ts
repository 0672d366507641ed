import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from "firebase-admin/firestore";

export function userRef(db: Firestore, userId: string): DocumentReference {
  return db.collection("users").doc(userId);
}

export function workspaceRef(db: Firestore, id: string): DocumentReference {
  return db.collection("workspaces").doc(id);
}

export function tableRef(
  db: Firestore,
  workspaceId: string,
  table: string,
): CollectionReference {
  return workspaceRef(db, workspaceId).collection(table);
}

export function membershipRef(
  db: Firestore,
  workspaceId: string,
  userId: string,
): DocumentReference {
  return tableRef(db, workspaceId, "memberships").doc(userId);
}
