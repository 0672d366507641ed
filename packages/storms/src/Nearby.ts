import { boundsAround, boundsOverlap, distanceMiles } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { groupBy, maxBy, orderBy } from "es-toolkit";
import { pointsNear } from "./PointsNear";
import { scoreOf } from "./Score";
import { LEAST_MAGNITUDE, isEvidence } from "./Signal";
import type { Signal } from "./Signal";
import { freshnessOf } from "./StormDay";

export const NEARBY_MILES = 5;
/** A report is one point, so it stands for the mile around it. */
export const REPORT_REACH_MILES = 1;

/** A signal as it bears on one roof. */
export type NearSignal = { signal: Signal; miles: number; score: number };

/** One storm over a roof, with its best evidence first. */
export type RoofStorm = { id: string; evidence: [NearSignal, ...NearSignal[]] };

function bearing(signal: Signal, miles: number): NearSignal {
  return { signal, miles, score: scoreOf(signal, miles).total };
}

/** The signals within `within` miles of a point, best first. */
export function signalsNear(
  signals: readonly Signal[],
  point: LatLng,
  within: number,
): NearSignal[] {
  const box = boundsAround(point, within);
  return signals
    .filter(({ bounds }) => boundsOverlap(bounds, box))
    .map((signal) => bearing(signal, distanceMiles(point, signal.geometry)))
    .filter(({ miles }) => miles <= within)
    .sort(
      (a, b) =>
        b.score - a.score ||
        a.miles - b.miles ||
        b.signal.magnitude - a.signal.magnitude,
    );
}

/** A size adds nothing where a larger one of the same swath lies as near. */
function withoutOutdone(evidence: NearSignal[]): NearSignal[] {
  const swaths = evidence.filter(({ signal }) => signal.kind === "radar");
  return evidence.filter(
    ({ signal, miles }) =>
      signal.kind !== "radar" ||
      !swaths.some(
        (other) =>
          other.signal.magnitude > signal.magnitude && other.miles <= miles,
      ),
  );
}

/** The storms that came near a roof, newest first. */
export function roofHistory(
  signals: readonly Signal[],
  roof: LatLng,
  within = NEARBY_MILES,
): RoofStorm[] {
  const near = signalsNear(signals, roof, within).filter(({ signal }) =>
    isEvidence(signal),
  );
  const storms = Object.entries(
    groupBy(near, ({ signal }) => signal.stormId ?? signal.day),
  ).map(([id, all]) => ({ id, evidence: withoutOutdone(all) }) as RoofStorm);
  return orderBy(storms, [({ evidence }) => evidence[0].signal.day], ["desc"]);
}

/** The record to speak of at a door: a fresh storm beats a slightly stronger old one. */
export function talkingPoint(
  history: readonly RoofStorm[],
): RoofStorm["evidence"][0] | undefined {
  return maxBy(
    history.map(({ evidence }) => evidence[0]),
    ({ score, signal }) => score + freshnessOf(signal.day),
  );
}

/** The signal that scores each door highest. A door with none near is left out. */
export function bestSignals<Door extends LatLng>(
  signals: readonly Signal[],
  doors: readonly Door[],
): Map<Door, NearSignal> {
  const best = new Map<Door, NearSignal>();
  let open = doors;
  for (const signal of orderBy(
    signals.filter(isEvidence),
    ["score"],
    ["desc"],
  )) {
    // Scores only fall from here on, so a door that has this much is settled.
    open = open.filter((door) => (best.get(door)?.score ?? -1) < signal.score);
    for (const { point, miles } of pointsNear(signal, open, NEARBY_MILES)) {
      const found = bearing(signal, miles);
      if (found.score > (best.get(point)?.score ?? -1)) best.set(point, found);
    }
  }
  return best;
}

/** The signals that mark a storm's ground, each with how far it reaches. */
export function footprintOf(
  signals: readonly Signal[],
): { signal: Signal; reach: number }[] {
  return signals
    .filter(isEvidence)
    .filter((s) => s.kind === "report" || s.magnitude === LEAST_MAGNITUDE.hail)
    .map((signal) => ({
      signal,
      reach: signal.kind === "report" ? REPORT_REACH_MILES : 0,
    }));
}

/** The points inside one of a storm's swaths, or within reach of a report. */
export function pointsUnder<Point extends LatLng>(
  signals: readonly Signal[],
  points: readonly Point[],
  margin = 0,
): Point[] {
  const under = new Set<Point>();
  for (const { signal, reach } of footprintOf(signals)) {
    pointsNear(signal, points, reach + margin).forEach(({ point }) =>
      under.add(point),
    );
  }
  return [...under];
}
