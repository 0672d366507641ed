import type { Owner } from "@hailstep/sync";
import { callServer } from "../firebase/Calls";
import type { Services } from "../Services";
import type { AppReplica } from "../sync/Model";
import { saverOf } from "../sync/Save";
import { PhotoQueue } from "./PhotoQueue";
import { PhotoSender } from "./PhotoSender";
import type { PhotoLink } from "./PhotoSender";

/** Enough for a shrunken photo at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

type LaneServices = Pick<Services, "store" | "photoFiles" | "firebase" | "now">;
type Lane = { queue: PhotoQueue; sender: PhotoSender };

// The screens and the background task share a lane, so each queue has one sender.
const lanes = new Map<string, Lane>();

export function photoLane(
  { store, photoFiles, now }: LaneServices,
  { userId, workspaceId }: Owner,
): Lane {
  const key = `${userId}/${workspaceId}`;
  const open = lanes.get(key);
  if (open) return open;
  const queue = new PhotoQueue(store, photoFiles, { userId, workspaceId });
  const lane = { queue, sender: new PhotoSender(queue, now) };
  lanes.set(key, lane);
  queue.opened.catch(() => lanes.delete(key));
  return lane;
}

function linkOf({ firebase }: LaneServices, replica: AppReplica): PhotoLink {
  const { workspaceId } = replica.standing.membership;
  const save = saverOf(replica);
  return {
    upload: (photo, files) =>
      callServer(
        firebase,
        "uploadPhoto",
        { workspaceId, photo, files },
        UPLOAD_TIMEOUT_MS,
      ),
    probe: ({ pinId }) =>
      callServer(firebase, "signPhotos", { workspaceId, pinId, photoIds: [] }),
    isEarly: ({ pinId }) =>
      replica.standing.workspace.pausedBy !== null ||
      replica.status.unsent.some(
        ({ reason, dependencies }) =>
          reason === null && dependencies.alters.includes(pinId),
      ),
    relabel: ({ id: photoId, pinId, tag, caption }) =>
      save("labelPhoto", { photoId, pinId, tag, caption }),
    withdraw: ({ id: photoId, pinId }) =>
      save("removePhoto", { photoId, pinId }),
  };
}

/** Uploads what it can of the photos that belong with this replica. */
export function drainPhotos(
  services: LaneServices,
  replica: AppReplica,
): Promise<void> {
  const { sender } = photoLane(services, replica.standing.membership);
  return sender.drain(linkOf(services, replica));
}
