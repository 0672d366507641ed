import type { SyncStatus } from "@hailstep/sync";
import { createContext, useCallback, useContext, useMemo } from "react";
import type { AppReplica } from "../../lib/sync/Model";
import { saverOf } from "../../lib/sync/Save";
import type { Save } from "../../lib/sync/Save";
import { useShownStore } from "../useShownStore";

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
  return useShownStore(watch, () => select(replica));
}

export function useSyncStatus(): SyncStatus {
  return useReplicaState(({ status }) => status);
}

export function useSave(): Save {
  const replica = useReplica();
  return useMemo(() => saverOf(replica), [replica]);
}
