import type { CallInput, CallName, CallOutput } from "@hailstep/domain";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callServer } from "../lib/firebase/Calls";
import { useServices } from "./useServices";

/** Reads from the server what the device keeps no copy of. */
export function useCallQuery<N extends CallName>(
  name: N,
  input: CallInput<N>,
  options: { enabled?: boolean; staleTime?: number } = {},
): UseQueryResult<CallOutput<N>> {
  const { firebase } = useServices();
  return useQuery({
    ...options,
    queryKey: [name, input],
    queryFn: () => callServer(firebase, name, input),
  });
}

/** Acts through the server, and then reads the calls in `refreshes` again. */
export function useCallMutation<N extends CallName>(
  name: N,
  options: { refreshes?: CallName[]; timeoutMs?: number } = {},
): UseMutationResult<CallOutput<N>, Error, CallInput<N>> {
  const { firebase } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: CallInput<N>) =>
      callServer(firebase, name, input, options.timeoutMs),
    // A call that timed out may have landed all the same.
    onSettled: () =>
      options.refreshes?.forEach(
        (stale) => void client.invalidateQueries({ queryKey: [stale] }),
      ),
  });
}
