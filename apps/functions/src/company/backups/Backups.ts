import { serverTables, tables } from "@hailstep/domain";
import type { Backup, Reason } from "@hailstep/domain";
import type {
  DocumentReference,
  Firestore,
  Timestamp,
  Transaction,
} from "firebase-admin/firestore";
import { Refusal, tableRef } from "../../core";
import type { Server } from "../../core";

export type BackupIds = { workspaceId: string; backupId: string };

/** It is stored before its files and deleted after them, so none is ever lost. */
export type StoredBackup = Backup & {
  format: number;
  isReady: boolean;
  /** It waits for `tidyBackups` to remove its files. */
  isDiscarded?: boolean;
  /** How many of its temporary files may exist. */
  parts: number;
  /** `createdAt` by the database's clock. */
  moment: Timestamp;
  /** The file holds nothing that was erased up to this time. */
  erasedUpTo: Timestamp;
  /** Why the file could not be read, when something was to be erased from it. */
  fault?: Reason;
};

/** The collections that declare one of these ways of being backed up. */
export function collectionsThat(...ways: string[]): string[] {
  return Object.entries({ ...tables, ...serverTables })
    .filter(([, { backup }]) => ways.includes(backup))
    .map(([name]) => name);
}

export const backedUpTables = collectionsThat("restore", "keep");

export function backupRef(db: Firestore, ids: BackupIds): DocumentReference {
  return tableRef(db, ids.workspaceId, "backups").doc(ids.backupId);
}

export function partKey({ fileKey }: Backup, part: number): string {
  return `${fileKey}.part-${part}`;
}

export function atMoment<T>(
  { db }: Server,
  { moment }: StoredBackup,
  read: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return db.runTransaction(read, { readOnly: true, readTime: moment });
}

export async function heldBackup(
  db: Firestore,
  ids: BackupIds,
): Promise<StoredBackup | undefined> {
  return (await backupRef(db, ids).get()).data() as StoredBackup | undefined;
}

export async function readyBackup(
  db: Firestore,
  ids: BackupIds,
): Promise<StoredBackup> {
  const backup = await heldBackup(db, ids);
  if (!backup?.isReady) throw new Refusal("not_found");
  return backup;
}

/** Newest first. */
export async function listedBackups(
  db: Firestore,
  workspaceId: string,
): Promise<StoredBackup[]> {
  const all = tableRef(db, workspaceId, "backups").orderBy("moment", "desc");
  return (await all.get()).docs
    .map((stored) => stored.data() as StoredBackup)
    .filter(({ isReady, purpose }) => isReady && purpose !== "recount");
}

/** It does not ask the media store, whose failure may be why the backup goes. */
export async function discardBackup(
  db: Firestore,
  ids: BackupIds,
): Promise<void> {
  if (!(await heldBackup(db, ids))) return;
  await backupRef(db, ids).update({ isReady: false, isDiscarded: true });
}

export async function removeParts(
  { mediaStore }: Server,
  backup: StoredBackup,
): Promise<void> {
  for (let part = 0; part < backup.parts; part++) {
    await mediaStore.remove(partKey(backup, part));
  }
}

export async function removeBackup(
  server: Server,
  ids: BackupIds,
): Promise<void> {
  const backup = await heldBackup(server.db, ids);
  if (!backup) return;
  await removeParts(server, backup);
  await server.mediaStore.remove(backup.fileKey);
  await backupRef(server.db, ids).delete();
}
