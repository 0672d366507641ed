import { noop } from "es-toolkit";
import { useEffect } from "react";
import { drainPhotos, isUnsent } from "../../lib/photos";
import { useReplica, useRowsById, useSyncStatus } from "../sync";
import { useServices } from "../useServices";
import {
  usePhotoCounts,
  usePhotoQueue,
  useQueuedPhotos,
} from "./usePhotoQueue";

const TRY_EVERY_MS = 10_000;
/** A row that has not come in this long is one that the device does not follow. */
const ROW_WAIT_MS = 120_000;

/** Sends the waiting photos, and lets go of each once its row has come back. */
export function usePhotoUploads(): void {
  const services = useServices();
  const replica = useReplica();
  const queue = usePhotoQueue();
  const { waiting } = usePhotoCounts();
  const { connection, unsent, syncedAt } = useSyncStatus();
  const sent = useQueuedPhotos().filter((photo) => !isUnsent(photo));
  const { rows } = useRowsById(
    "photos",
    sent.map(({ id }) => id),
  );

  useEffect(() => {
    if (waiting === 0) return;
    const drain = (): void => void drainPhotos(services, replica).catch(noop);
    drain();
    const timer = setInterval(drain, TRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [services, replica, waiting, connection, unsent.length]);

  useEffect(() => {
    for (const { id, triedAt } of sent) {
      const isOverdue = (syncedAt ?? 0) > triedAt + ROW_WAIT_MS;
      if (isOverdue || rows.some((row) => row.id === id)) {
        queue.remove(id).catch(noop);
      }
    }
  });
}
