import { calls } from "@hailstep/domain";
import type { CallInput, CallName, CallOutput } from "@hailstep/domain";
import { httpsCallable } from "firebase/functions";
import { z } from "zod";
import { Failure } from "../Failure";
import type { FirebaseClient } from "./Client";

const CALL_TIMEOUT_MS = 15_000;

const refusalSchema = z.object({
  details: z.object({
    reason: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

/** What the Functions runtime itself answers when a handler throws. */
const crashSchema = z.object({ message: z.string().regex(/^INTERNAL\b/) });

function failureOf(error: unknown): Failure {
  if (error instanceof Failure) return error;
  const refusal = refusalSchema.safeParse(error).data?.details;
  if (refusal) return new Failure(refusal.reason, refusal.values);
  const hasCrashed = crashSchema.safeParse(error).success;
  return new Failure(hasCrashed ? "server_error" : "offline");
}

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
 * Calls the server. It rejects only with a `Failure`: `offline` or `timed_out`
 * where our server did not answer, and otherwise the reason that it gave.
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
