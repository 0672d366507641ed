import { z } from "zod";
import { Failure } from "../Failure";

const refusalSchema = z.object({
  details: z.object({
    reason: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

const errorSchema = z.object({ code: z.string(), message: z.string() });

/** What the Functions runtime itself answers when a handler throws. */
const CRASHED = /^INTERNAL\b/;
/** The HTTP status of a call that Google could hand to no running function. */
const NOT_SERVED = /\[(429|50\d)\]$/;

/** The codes of Firestore and Authentication that no lack of signal causes. */
const REASONS: Record<string, string> = {
  "permission-denied": "denied",
  unauthenticated: "signed_out",
  "resource-exhausted": "server_down",
  "failed-precondition": "server_error",
  internal: "server_error",
  "auth/too-many-requests": "rate_limited",
  "auth/user-disabled": "denied",
  "auth/internal-error": "server_error",
  "auth/invalid-custom-token": "server_error",
  "auth/custom-token-mismatch": "server_error",
};

/** Whatever Firebase has thrown, as a reason that the app has words for. */
export function failureOf(error: unknown): Failure {
  if (error instanceof Failure) return error;
  const refusal = refusalSchema.safeParse(error).data?.details;
  if (refusal) return new Failure(refusal.reason, refusal.values);
  const { code = "", message = "" } = errorSchema.safeParse(error).data ?? {};
  if (CRASHED.test(message)) return new Failure("server_error");
  if (NOT_SERVED.test(message)) return new Failure("server_down");
  return new Failure(REASONS[code] ?? "offline");
}
