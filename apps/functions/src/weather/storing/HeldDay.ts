import { LINK_MS } from "@hailstep/noaa";
import { daysAfter, stormDayOf } from "@hailstep/storms";
import type { StormSignal } from "@hailstep/storms";
import { uniq } from "es-toolkit";
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from "firebase-admin/firestore";

/**
 * A storm day's lock, and the digest of what each source last said of it. Each
 * commit to the day raises it, so of two runs that overlap, one starts again.
 */
export function dayRef(db: Firestore, day: string): DocumentReference {
  return db.collection("weatherDays").doc(day);
}

/**
 * The days that a signal is read with. Reports link across noon UTC, and four
 * links' reach on either side settles every link within two.
 */
export function daysAround(signal: StormSignal, links = 4): string[] {
  if (signal.kind !== "report") return [signal.day];
  const time = Date.parse(signal.occurredAt);
  return uniq(
    [-links, links].map((reach) => stormDayOf(time + reach * LINK_MS)),
  );
}

type Documents = Map<string, DocumentSnapshot>;
export type HeldDay = {
  locks: DocumentSnapshot[];
  signals: Documents;
  storms: Documents;
};

async function byId(query: Query): Promise<Documents> {
  return new Map((await query.get()).docs.map((stored) => [stored.id, stored]));
}

/** A day's reports, swaths and storms, and these signals wherever they lie. */
export async function readDay(
  db: Firestore,
  day: string,
  signalIds: string[],
  isWhole: boolean,
): Promise<HeldDay> {
  const locks = await db.getAll(
    ...[-1, 0, 1].map((shift) => dayRef(db, daysAfter(day, shift))),
  );
  const table = db.collection("stormSignals");
  const [signals, storms]: [Documents, Documents] = isWhole
    ? await Promise.all([
        byId(table.where("days", "array-contains", day)),
        byId(db.collection("storms").where("day", "==", day)),
      ])
    : [new Map(), new Map()];

  const others = uniq(signalIds).filter((id) => !signals.has(id));
  if (others.length > 0) {
    for (const stored of await db.getAll(
      ...others.map((id) => table.doc(id)),
    )) {
      if (stored.exists) signals.set(stored.id, stored);
    }
  }
  return { locks, signals, storms };
}
