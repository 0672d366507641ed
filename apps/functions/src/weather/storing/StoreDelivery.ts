import type { Delivery } from "@hailstep/noaa";
import type { StormSignal } from "@hailstep/storms";
import { groupBy, intersection, sortBy } from "es-toolkit";
import { createHash } from "node:crypto";
import { untilUncontended } from "../../core";
import type { Server } from "../../core";
import { dayRef, daysAround } from "./HeldDay";
import { storeDay } from "./StoreDay";

/** Ends a step whose time is up. What it has stored so far stays. */
export class OutOfTime extends Error {}

export type Scope = {
  /** The storm days that are kept, newest first. */
  days: string[];
  /** Those whose storms people are told of. */
  newsDays: string[];
  /** In milliseconds. */
  deadline: number;
};

/** Changes only with what a file says of a day, not with when it was fetched. */
function digestOf({ series }: Delivery, signals: StormSignal[]): string {
  const text = JSON.stringify(
    [series, sortBy(signals, ["id"])],
    (key, value) =>
      key === "retrievedAt" || key === "issuedAt" ? undefined : value,
  );
  return createHash("sha1").update(text).digest("hex");
}

/**
 * Stores a file a day at a time, newest first, skipping the days that it has.
 * False where the file has to be read again.
 */
export async function storeDelivery(
  server: Server,
  delivery: Delivery,
  scope: Scope,
): Promise<boolean> {
  const { db, now } = server;
  const days = intersection(scope.days, delivery.days);
  if (days.length === 0) return true;
  const byDay = groupBy(
    delivery.signals.flatMap((signal) =>
      daysAround(signal).map((day) => ({ day, signal })),
    ),
    ({ day }) => day,
  );

  let hasStored = false;
  let isSettled = true;
  for (const stored of await db.getAll(...days.map((day) => dayRef(db, day)))) {
    const day = stored.id;
    const signals = (byDay[day] ?? []).map(({ signal }) => signal);
    const digest = digestOf(delivery, signals);
    const known: unknown = stored.get(delivery.feed);
    if (known ? known === digest : signals.length === 0) continue;

    if (hasStored && now().getTime() > scope.deadline) throw new OutOfTime();
    const part = { day, signals, digest, isNews: scope.newsDays.includes(day) };
    if (!(await untilUncontended(() => storeDay(server, delivery, part)))) {
      isSettled = false;
    }
    hasStored = true;
  }
  return isSettled;
}
