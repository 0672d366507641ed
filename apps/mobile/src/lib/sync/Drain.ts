import type { WorkspaceSummary } from "@hailstep/domain";
import { hasFailed, unsentIn } from "@hailstep/sync";
import { openStored, useSession } from "../../stores";
import { checkInbox } from "../inbox/Receiving";
import { drainPhotos, photoLane } from "../photos";
import type { Services } from "../Services";
import { leaseReplica } from "./Replicas";

/** Sends what the user has queued in a workspace, whether or not it is open. */
export async function drainWorkspace(
  services: Services,
  userId: string,
  workspace: WorkspaceSummary,
): Promise<void> {
  const owner = { userId, workspaceId: workspace.id };
  const { opened, photos } = photoLane(services, owner).queue;
  const [changes] = await Promise.all([
    unsentIn(services.store, owner),
    opened,
  ]);
  const hasPhotos = photos.getState().some((p) => p.uploadState === "queued");
  if (changes.every(hasFailed) && !hasPhotos) return;

  const { replica, release } = await leaseReplica(services, userId, workspace);
  try {
    await replica.wake();
    await drainPhotos(services, replica);
  } finally {
    await release();
  }
}

/** The system can start the app for this alone, with nothing rendered. */
export function drainInBackground(services: Services): void {
  services.runInBackground(async () => {
    await openStored(useSession, services.store);
    const { user, workspaces } = useSession.getState();
    if (!user) return;
    await Promise.allSettled([
      ...workspaces.map((one) => drainWorkspace(services, user.id, one)),
      checkInbox(services),
    ]);
  });
}
