import type { ChangeName, Payload } from "@hailstep/domain";
import type { SyncStatus } from "@hailstep/sync";
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from "react";
import { Failure } from "../../lib/Failure";
import type { AppReplica } from "../../lib/sync/Model";

export const ReplicaContext = createContext<AppReplica | null>(null);

/** The open workspace's rows and queue, for use outside rendering. */
export function useReplica(): AppReplica {
  const replica = useContext(ReplicaContext);
  if (!replica) throw new Error("No workspace is open");
  return replica;
}

/** Renders again when what `select` picks from the replica's state changes. */
export function useReplicaState<T>(select: (replica: AppReplica) => T): T {
  const replica = useReplica();
  const watch = useCallback(
    (tell: () => void) => replica.watch(tell),
    [replica],
  );
  return useSyncExternalStore(watch, () => select(replica));
}

export function useSyncStatus(): SyncStatus {
  return useReplicaState(({ status }) => status);
}

export type Save = <N extends ChangeName>(
  name: N,
  payload: Payload<N>,
) => Promise<void>;

/** Saving resolves once storage has the change, or rejects with a `Failure`. */
export function useSave(): Save {
  const replica = useReplica();
  return useCallback(
    async (name, payload) => {
      const refusal = await replica.save(name, payload);
      if (refusal) throw new Failure(refusal);
    },
    [replica],
  );
}
