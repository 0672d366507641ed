import { countBy } from "es-toolkit";
import { useStore } from "zustand";
import { photoLane } from "../../lib/photos";
import type { PhotoQueue, QueuedPhoto } from "../../lib/photos";
import { useMember } from "../sync/useMember";
import { useServices } from "../useServices";

export function usePhotoQueue(): PhotoQueue {
  return photoLane(useServices(), useMember()).queue;
}

export function useQueuedPhotos(): readonly QueuedPhoto[] {
  return useStore(usePhotoQueue().photos);
}

export function usePhotoCounts(): { waiting: number; failed: number } {
  const counts = countBy(useQueuedPhotos(), (photo) => photo.uploadState);
  return { waiting: counts.queued ?? 0, failed: counts.failed ?? 0 };
}
