import { FORMAT } from "@hailstep/domain";
import { GrpcStatus } from "firebase-admin/firestore";
import type { DocumentReference } from "firebase-admin/firestore";
import pRetry from "p-retry";
import { codeOf } from "./Faults";

/** Thrown where what was read turns out to be out of date. */
export class Contention extends Error {}

const LOST_RACES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export function isContention(error: unknown): boolean {
  if (error instanceof Contention) return true;
  // A query whose index is missing, or still being built, fails a precondition too.
  return (
    LOST_RACES.includes(codeOf(error)) &&
    !/requires .*index/.test(String(error))
  );
}

/** Reads and commits again, with jitter, while another write gets in first. */
export function untilUncontended<T>(attempt: () => Promise<T>): Promise<T> {
  return pRetry(attempt, {
    retries: 30,
    minTimeout: 15,
    factor: 1.5,
    maxTimeout: 600,
    maxRetryTime: 12_000,
    randomize: true,
    shouldRetry: ({ error }) => isContention(error),
  });
}

/**
 * Replaces one document's fields from what it holds, as one atomic step and
 * without a lock. `next` may throw to leave the document as it is.
 */
export function amend<T extends object>(
  ref: DocumentReference,
  next: (held: T | undefined) => T,
): Promise<T> {
  return untilUncontended(async () => {
    const held = await ref.get();
    const data = { ...next(held.data() as T | undefined), format: FORMAT };
    await (held.updateTime
      ? ref.update(data, { lastUpdateTime: held.updateTime })
      : ref.create(data));
    return data;
  });
}
