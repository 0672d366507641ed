import { FORMAT } from "@hailstep/domain";
import type { Feed } from "@hailstep/storms";
import { millisecondsInMinute } from "date-fns/constants";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import type { Server } from "../../core";
import type { Validators } from "./Download";
import type { Errand } from "./Errand";

/** How an errand has gone. Times are in milliseconds. */
export type Entry = {
  triedAt: number;
  doneAt: number | null;
  /** Tries in a row that found it missing or unreadable. */
  misses: number;
  files: Record<string, Validators>;
};

/** What has been fetched from one source. Losing it only costs downloads. */
export type Ledger = {
  address: string;
  /** When ingestion began. Whatever fell before that day is backfill. */
  since: number;
  /** Runs in a row that the host failed, and when it may be asked again. */
  failures: number;
  notBefore: number;
  entries: Record<string, Entry>;
};

const FIRST_WAIT_MS = 5 * millisecondsInMinute;

/** Doubles with each failure in a row. */
export function waitAfter(failures: number): number {
  return FIRST_WAIT_MS * 2 ** (failures - 1);
}

export function isDue(
  { restMinutes }: Errand,
  entry: Entry | undefined,
  now: number,
): boolean {
  if (!entry) return true;
  const { triedAt, misses, files } = entry;
  if (misses) return now >= triedAt + waitAfter(misses);
  const isInDoubt = Object.keys(files).length === 0;
  const rest = isInDoubt ? FIRST_WAIT_MS : restMinutes * millisecondsInMinute;
  return now >= triedAt + rest;
}

function ledgerRef(db: Firestore, feed: Feed): DocumentReference {
  return db.collection("weatherLedgers").doc(feed);
}

export async function readLedger(
  { db, now }: Server,
  feed: Feed,
  address: string,
): Promise<Ledger> {
  const stored = await ledgerRef(db, feed).get();
  const held = JSON.parse(stored.get("ledger") ?? "null") as Ledger | null;
  const since = now().getTime();
  return held?.address === address && held.since <= since
    ? held
    : { address, since, failures: 0, notBefore: 0, entries: {} };
}

export async function writeLedger(
  { db }: Server,
  feed: Feed,
  ledger: Ledger,
): Promise<void> {
  await ledgerRef(db, feed).set({
    format: FORMAT,
    ledger: JSON.stringify(ledger),
  });
}
