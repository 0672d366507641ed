import {
  FORMAT,
  signalOf,
  signalScopes,
  storedSignal,
  stormScopes,
} from "@hailstep/domain";
import { boundsOf, centreOf } from "@hailstep/geo";
import type { Delivery } from "@hailstep/noaa";
import { localityOf } from "@hailstep/places";
import { regroup } from "@hailstep/storms";
import type { Signal, Storm, StormSignal } from "@hailstep/storms";
import { chunk, orderBy, partition, union } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { keepPace } from "../../core";
import type { Server } from "../../core";
import { stageJob } from "../../jobs";
import { alertStorms } from "../alerts/alertStorms";
import { daysAround, readDay } from "./HeldDay";
import type { HeldDay } from "./HeldDay";
import { sharedRowOf, sharedWrite } from "./SharedRow";
import type { SharedWrite } from "./SharedRow";
import { mergeWarily } from "./Withdrawals";

const BATCH_SIZE = 300;
/** How many of each day's storms are offered to crews that travel. */
const LEADING_STORMS = 6;

/** What a delivery says of one storm day. */
type Part = {
  day: string;
  signals: StormSignal[];
  digest: string;
  isNews: boolean;
};

function placed(signal: StormSignal, { signals }: HeldDay): Signal {
  const bounds = boundsOf(signal.geometry);
  const stored = signals.get(signal.id);
  const stormId =
    stored?.get("day") === signal.day ? stored.get("stormId") : null;
  return { ...signal, ...localityOf(centreOf(bounds)), bounds, stormId };
}

function signalWrites(signals: Signal[], held: HeldDay): SharedWrite[] {
  return signals.flatMap((signal) => {
    const days = signal.kind === "warning" ? [] : daysAround(signal);
    return sharedWrite(
      "stormSignals",
      storedSignal(signal),
      signalScopes(signal),
      held.signals.get(signal.id),
    ).map(({ path, data }) => ({ path, data: { ...data, days } }));
  });
}

function stormWrites(storms: Storm[], held: HeldDay): SharedWrite[] {
  const atHome = storms.filter(({ place, isRetired }) => place && !isRetired);
  const leading = orderBy(atHome, ["rank"], ["desc"]).slice(0, LEADING_STORMS);
  return storms.flatMap((storm) => {
    const scopes = stormScopes(storm, leading.includes(storm));
    return sharedWrite("storms", storm, scopes, held.storms.get(storm.id));
  });
}

/** The day's changed signals in batches, and then its changed storms in one. */
function plan(
  delivery: Delivery,
  { day, signals }: Part,
  held: HeldDay,
): { batches: SharedWrite[][]; doubtedIds: string[] } {
  const before = [...held.signals.values()].map((stored) =>
    signalOf(sharedRowOf("stormSignals", stored)),
  );
  // A record that a reissue has moved to another day is not missing from it.
  const known = delivery.signals.filter(({ id }) => held.signals.has(id));
  const { doubtedIds, signals: merged } = mergeWarily(
    before,
    { ...delivery, signals: union(signals, known) },
    held.locks.find(({ id }) => id === day)?.get("doubtedIds") ?? [],
  );
  const after = merged
    .filter((s) => s.kind === "warning" || daysAround(s, 2).includes(day))
    .map((signal) => placed(signal, held));

  const [own, bordering] = partition(after, (signal) => signal.day === day);
  const storms = [...held.storms.values()].map((s) => sharedRowOf("storms", s));
  const grouped = regroup(own, storms);
  const batches = [
    ...chunk(
      signalWrites([...grouped.signals, ...bordering], held),
      BATCH_SIZE,
    ),
    stormWrites(grouped.storms, held),
  ];
  return { batches, doubtedIds };
}

/**
 * Merges a delivery into one storm day, and writes only what has changed. The
 * digest and the alerts go with the last batch, so a run that dies is redone.
 * False where a report is in doubt, and the file has to be read again.
 */
export async function storeDay(
  server: Server,
  delivery: Delivery,
  part: Part,
): Promise<boolean> {
  const { db } = server;
  const { day, signals, digest, isNews } = part;
  const ids = signals.map(({ id }) => id);
  const held = await readDay(db, day, ids, delivery.feed !== "warnings");
  const { batches, doubtedIds } = plan(delivery, part, held);
  const isSettled = doubtedIds.length === 0;
  const unfinished = { [delivery.feed]: "unfinished" };
  const ending = {
    ...(isSettled ? { [delivery.feed]: digest } : unfinished),
    ...(delivery.feed === "spc" && { doubtedIds }),
  };

  const touched = batches.flat().flatMap(({ data }) => data.days ?? []);
  const locks = held.locks.filter(
    ({ id }) => id === day || touched.includes(id),
  );
  let times = locks.map(({ updateTime }) => updateTime);
  for (const writes of batches) {
    const start = performance.now();
    const isLast = writes === batches.at(-1);
    const batch = db.batch();
    locks.forEach(({ id, ref }, index) => {
      const lock = {
        format: FORMAT,
        commits: FieldValue.increment(1),
        ...(id === day && (isLast ? ending : unfinished)),
      };
      const lastUpdateTime = times[index];
      if (lastUpdateTime) batch.update(ref, lock, { lastUpdateTime });
      else batch.create(ref, lock);
    });
    writes.forEach(({ path, data }) => batch.set(db.doc(path), data));
    if (isLast && isNews && writes.length > 0) {
      const params = { stormIds: writes.map(({ data }) => data.id as string) };
      stageJob(batch, server, alertStorms, { workspaceId: null, params });
    }
    times = (await batch.commit()).map(({ writeTime }) => writeTime);
    await keepPace(writes.length, performance.now() - start);
  }
  return isSettled;
}
