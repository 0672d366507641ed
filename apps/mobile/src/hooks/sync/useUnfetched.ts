import { useMutation } from "@tanstack/react-query";
import { Failure } from "../../lib/Failure";
import type { Setback } from "../../lib/Failure";
import type { DeviceTable } from "../../lib/sync/Model";
import { useReplica, useReplicaState } from "./useReplica";

/** Whether rows of this table have yet to come, so that no count of them holds. */
export function useIsLacking(table: DeviceTable): boolean {
  return useReplicaState((replica) => replica.lacks(table, []));
}

/** Why they have not come, unless they are on their way. */
export function useUnfetched(table: DeviceTable): Setback | undefined {
  const replica = useReplica();
  const reason = useReplicaState(({ status: { connection } }) => {
    if (!replica.lacks(table, []) || replica.isAwaited(table, [])) return null;
    return ["connecting", "online"].includes(connection)
      ? "server_error"
      : connection;
  });
  const { mutate: retry, isPending: isRetrying } = useMutation({
    mutationFn: () => replica.wake(),
  });
  return reason ? { error: new Failure(reason), isRetrying, retry } : undefined;
}
