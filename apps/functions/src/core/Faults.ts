import { GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { HttpsError } from "firebase-functions/v2/https";

export function codeOf(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

/** Whether Firestore refused a commit as invalid, as it does one past a limit. */
export function isOverLimit(error: unknown): boolean {
  return codeOf(error) === GrpcStatus.INVALID_ARGUMENT;
}

/** A message may quote a row or an address, so only the code and stack are logged. */
export function logFault(
  what: string,
  error: unknown,
  ids: Record<string, string> = {},
): void {
  const lines = (error as Error | null)?.stack?.split("\n");
  const at = lines?.filter((line) => /^\s+at /.test(line));
  logger.error(what, { ...ids, code: codeOf(error), at });
}

/** Left to itself, the runtime would log a crash whole. It answers just the same. */
export function rethrowUnquoted(name: string, error: unknown): never {
  if (error instanceof HttpsError) throw error;
  logFault("A call threw", error, { name });
  throw new HttpsError("internal", "INTERNAL");
}
