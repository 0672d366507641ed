import { FORMAT, PHOTO_SIZES } from "@hailstep/domain";
import type { NewPhoto, PhotoSize } from "@hailstep/domain";
import type {
  CollectionReference,
  DocumentReference,
} from "firebase-admin/firestore";
import { v4 as uuid } from "uuid";
import { tableRef } from "../core";
import type { Server } from "../core";

const PAGE = 100;

/**
 * The entry in `photoFiles` for one upload's files. It is written before them
 * and deleted after them, so no file is ever in the store without one.
 */
export type FileEntry = {
  format: number;
  pinId: string;
  photoId: string;
  keys: Record<PhotoSize, string>;
  storedAt: string;
  /** When their photo was last deleted. */
  releasedAt: string;
  /** When the sweep next asks whether they can go. Null while they are in use. */
  checkAt: string | null;
};

export type StoredFiles = { ref: DocumentReference; keys: FileEntry["keys"] };

export function fileEntries(
  { db }: Server,
  workspaceId: string,
): CollectionReference {
  return tableRef(db, workspaceId, "photoFiles");
}

/** The sweep takes these files again unless their entry's `checkAt` is cleared. */
export async function storeFiles(
  server: Server,
  workspaceId: string,
  { id: photoId, pinId }: NewPhoto,
  files: Record<PhotoSize, Buffer>,
): Promise<StoredFiles> {
  const ref = fileEntries(server, workspaceId).doc(uuid());
  const stem = `workspaces/${workspaceId}/photos/${ref.id}`;
  const keys = { full: `${stem}.jpg`, thumbnail: `${stem}-thumbnail.jpg` };
  const now = server.now().toISOString();
  const times = { storedAt: now, releasedAt: now, checkAt: now };
  const entry: FileEntry = { format: FORMAT, pinId, photoId, keys, ...times };
  await ref.create(entry);
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      server.mediaStore.put(keys[size], {
        body: files[size],
        contentType: "image/jpeg",
      }),
    ),
  );
  return { ref, keys };
}

export async function dropFiles(
  { mediaStore }: Server,
  { ref, keys }: StoredFiles,
): Promise<void> {
  await Promise.all(Object.values(keys).map((key) => mediaStore.remove(key)));
  await ref.delete();
}

/**
 * Removes some of a workspace's or a pin's files, whatever still names them.
 * It tells whether more remain.
 */
export async function removePhotoFiles(
  server: Server,
  workspaceId: string,
  pinId?: string,
): Promise<boolean> {
  const all = fileEntries(server, workspaceId);
  const wanted = pinId ? all.where("pinId", "==", pinId) : all;
  const { docs } = await wanted.limit(PAGE).get();
  await Promise.all(
    docs.map((doc) =>
      dropFiles(server, { ref: doc.ref, keys: doc.get("keys") }),
    ),
  );
  return docs.length === PAGE;
}
