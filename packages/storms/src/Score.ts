import { clamp, round } from "es-toolkit";
import type { SignalStatus, StormSignal } from "./Signal";

const STATUS_POINTS: Record<SignalStatus, number> = {
  final: 10,
  revised: 0,
  preliminary: -15,
};

export type ScoreParts = {
  magnitude: number;
  status: number;
  /** Zero or less. */
  distance: number;
  /** The sum, held between 0 and 100. */
  total: number;
};

/** A signal's score, for a pin that lies `miles` from it. */
export function scoreOf(
  signal: Pick<StormSignal, "hazard" | "magnitude" | "status">,
  miles = 0,
): ScoreParts {
  const points =
    signal.hazard === "hail" ? 40 * signal.magnitude : signal.magnitude - 40;
  const magnitude = Math.min(100, Math.round(points));
  const status = STATUS_POINTS[signal.status];
  // Rounded as it is shown, so that 2.00 mi always counts as two half miles.
  const halves = Math.floor((round(miles, 2) - 1) * 2);
  const distance = halves > 0 ? -halves : 0;
  const total = clamp(magnitude + status + distance, 0, 100);
  return { magnitude, status, distance, total };
}
