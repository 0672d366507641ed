import { calls } from "@hailstep/domain";
import type { CallInput, CallName, CallOutput } from "@hailstep/domain";
import { httpsCallable } from "firebase/functions";
import { Failure } from "../Failure";
import type { FirebaseClient } from "./Client";
import { failureOf } from "./Failures";

export const CALL_TIMEOUT_MS = 15_000;

/** Firebase's own time-outs start late or never, so each wait has one of ours. */
export function inTime<T>(work: Promise<T>, ms = CALL_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure("timed_out")), ms);
    work
      .then(resolve, (error: unknown) => reject(failureOf(error)))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Calls the server. It rejects only with a `Failure`: `offline`, `timed_out` or
 * `server_down` where our code did not answer, and otherwise its own reason.
 */
export async function callServer<N extends CallName>(
  { functions }: FirebaseClient,
  name: N,
  input: CallInput<N>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<CallOutput<N>> {
  const send = httpsCallable(functions, name, { timeout: timeoutMs * 2 });
  const { data } = await inTime(send(input), timeoutMs);
  const reply = calls[name].output.safeParse(data);
  // A captive portal can answer anything at all.
  if (!reply.success) throw new Failure("offline");
  return reply.data as CallOutput<N>;
}
