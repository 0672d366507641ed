import { addHours } from "date-fns/addHours";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { tableRef } from "../core";
import type { Schedule, Server, Trigger } from "../core";
import { startJob } from "../jobs";
import type { Job } from "../jobs";
import { dropFiles, fileEntries } from "./PhotoFiles";
import type { FileEntry } from "./PhotoFiles";

const PAGE = 100;
/** Longer than an upload takes, or a backup from its reading to its listing. */
const GRACE_HOURS = 6;

function hoursAfter(time: string | Date, hours: number): string {
  return addHours(time, hours).toISOString();
}

/** Hears of every deleted photo, whether by itself, with its pin or by a restore. */
export const releasePhotoFiles: Trigger = {
  name: "releasePhotoFiles",
  document: "workspaces/{workspaceId}/photos/{photoId}",
  async run({ before, after }, server) {
    const workspaceId = before.ref.parent.parent?.id;
    if (after.exists || !workspaceId) return;
    const now = server.now().toISOString();
    const { docs } = await fileEntries(server, workspaceId)
      .where("photoId", "==", before.id)
      .get();
    await Promise.all(
      docs.map(({ ref }) => ref.update({ releasedAt: now, checkAt: now })),
    );
  },
};

async function check(
  server: Server,
  doc: QueryDocumentSnapshot,
): Promise<void> {
  const { ref } = doc;
  const { photoId, keys, storedAt, releasedAt } = doc.data() as FileEntry;
  const workspaceId = ref.parent.parent?.id ?? "";
  // Backups come first: a restore brings a photo back before its backup goes.
  const backups = await tableRef(server.db, workspaceId, "backups")
    .where("createdAt", ">=", hoursAfter(storedAt, -GRACE_HOURS))
    .where("createdAt", "<=", hoursAfter(releasedAt, GRACE_HOURS))
    .limit(1)
    .get();
  const photos = tableRef(server.db, workspaceId, "photos");
  const photo = await photos.doc(photoId).get();

  if (photo.get("fileKey") === keys.full) {
    await ref.update({ checkAt: null }, { lastUpdateTime: doc.updateTime });
  } else if (backups.empty) {
    await dropFiles(server, { ref, keys });
  } else {
    await ref.update({ checkAt: server.now().toISOString() });
  }
}

/** Removes the files that no photo names, nor any backup from their lifetime. */
export const photoSweep: Job<null, "more"> = {
  kind: "photoSweep",
  async step(_params, _cursor, server) {
    const { docs } = await server.db
      .collectionGroup("photoFiles")
      .where("checkAt", "<=", hoursAfter(server.now(), -GRACE_HOURS))
      .limit(PAGE)
      .get();
    await Promise.all(docs.map((doc) => check(server, doc)));
    return { cursor: docs.length === PAGE ? "more" : null };
  },
};

export const sweepPhotoFiles: Schedule = {
  name: "sweepPhotoFiles",
  schedule: "every 24 hours",
  async run(server) {
    const start = { id: photoSweep.kind, workspaceId: null, params: null };
    await startJob(server, photoSweep, start);
  },
};
