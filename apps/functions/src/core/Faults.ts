import { GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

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
