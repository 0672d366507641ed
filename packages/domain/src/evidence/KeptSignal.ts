import { boundsAround, boxArea, clipArea, countCorners } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import { isEqual } from "es-toolkit";
import { z } from "zod";
import { sharedTables, storedSignal } from "../weather/SharedTables";

/** A swath can cross a state. A case keeps more of it than its diagram shows. */
const KEPT_MILES = 8;

export const keptSignalSchema = z.object({
  signal: sharedTables.stormSignals.schema,
  /** Of the whole outline, by which a redrawn one is told. */
  corners: z.int(),
});
export type KeptSignal = z.infer<typeof keptSignalSchema>;

function cornersOf({ geometry }: Signal): number {
  return geometry.type === "Point" ? 0 : countCorners(geometry);
}

/** A signal as it is now, for the case of this roof. */
export function keepSignal(signal: Signal, roof: LatLng): KeptSignal {
  const whole = signal.geometry;
  const box = boxArea(boundsAround(roof, KEPT_MILES));
  const near = whole.type === "Point" ? null : clipArea(whole, box);
  return {
    signal: storedSignal({ ...signal, geometry: near ?? whole }),
    corners: cornersOf(signal),
  };
}

const TESTS = {
  magnitude: ({ signal }, now) => signal.magnitude !== now.magnitude,
  time: ({ signal }, now) => signal.occurredAt !== now.occurredAt,
  place: ({ signal, corners }, now) =>
    corners !== cornersOf(now) || !isEqual(signal.bounds, now.bounds),
  status: ({ signal }, now) => signal.status !== now.status,
  missing: ({ signal }, now) =>
    !now.retired &&
    !signal.sources[0].absentSince &&
    now.sources[0].absentSince !== null,
  withdrawn: ({ signal }, now) =>
    signal.retired !== now.retired && now.retired === "withdrawn",
  replaced: ({ signal }, now) =>
    signal.retired !== now.retired && now.retired === "replaced",
} satisfies Record<string, (kept: KeptSignal, now: Signal) => boolean>;

type SourceChange = keyof typeof TESTS;

/** What its source has done to a signal since a case kept it. */
export function changesSince(kept: KeptSignal, now: Signal): SourceChange[] {
  const kinds = Object.keys(TESTS) as SourceChange[];
  return kinds.filter((kind) => TESTS[kind](kept, now));
}
