import type { UseQueryResult } from "@tanstack/react-query";
import { hasCode, tCode } from "../i18n";

/** Something that went wrong in a way that the app has words for. */
export class Failure extends Error {
  constructor(
    readonly reason: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}

/** Why something is not here, with the way to ask for it again. */
export type Setback = { error: unknown; isRetrying?: boolean; retry(): void };

export function setbackOf(query: UseQueryResult): Setback | undefined {
  if (!query.error) return undefined;
  return {
    error: query.error,
    isRetrying: query.isFetching,
    retry: query.refetch,
  };
}

/** Whether the server never answered, as opposed to saying no. */
export function isUnreachable(error: unknown): boolean {
  return (
    error instanceof Failure && ["offline", "timed_out"].includes(error.reason)
  );
}

export function describeError(error: unknown): string {
  return error instanceof Failure && hasCode(error.reason)
    ? tCode(error.reason, error.values)
    : tCode("unexpected");
}
