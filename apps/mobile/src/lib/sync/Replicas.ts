import type { WorkspaceSummary } from "@hailstep/domain";
import { LIMITS, Replica, Turns, dropCopy } from "@hailstep/sync";
import type { KeyValueStore, Owner } from "@hailstep/sync";
import { v4 as newId } from "uuid";
import { firebaseRemote } from "../firebase/Remote";
import type { Services } from "../Services";
import { clockOf } from "./Clock";
import { assumedStanding, model } from "./Model";
import type { AppReplica } from "./Model";

export type Lease = { replica: AppReplica; release(): Promise<void> };
type Open = { replica: AppReplica; leases: number };

// The screens and the background task share a replica, so each queue has one
// sender. Taking turns also lets one close before it is opened again.
const open = new Map<string, Open>();
const turns = new Turns();

const keyOf = ({ userId, workspaceId }: Owner): string =>
  `${userId}/${workspaceId}`;

/** Opens a user's queue and copy of a workspace, or joins in the open one. */
export function leaseReplica(
  { store, firebase, now }: Pick<Services, "store" | "firebase" | "now">,
  userId: string,
  workspace: WorkspaceSummary,
): Promise<Lease> {
  const owner = { userId, workspaceId: workspace.id };
  return turns.take(async () => {
    const held = open.get(keyOf(owner)) ?? {
      leases: 0,
      replica: await Replica.open({
        ...owner,
        model,
        store,
        newId,
        limits: LIMITS,
        clock: clockOf(now),
        remote: firebaseRemote(firebase, owner),
        assumed: assumedStanding(userId, workspace),
      }),
    };
    held.leases++;
    open.set(keyOf(owner), held);
    const release = (): Promise<void> =>
      turns.take(async () => {
        if (--held.leases > 0) return;
        open.delete(keyOf(owner));
        await held.replica.close();
      });
    return { replica: held.replica, release };
  });
}

/** Drops a closed copy, or what an open one does not follow. Queues stay. */
export function freeSpace(store: KeyValueStore, owner: Owner): Promise<void> {
  return turns.take(
    () => open.get(keyOf(owner))?.replica.freeSpace() ?? dropCopy(store, owner),
  );
}
