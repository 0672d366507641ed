import { MAX_PLANNED, MAX_STOPS, bestDoors } from "@hailstep/domain";
import type { Pin, Stop } from "@hailstep/domain";
import { intersectionBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { useServices } from "..";
import { useDoorScores } from "../weather";
import type { RouteDoors } from "./useRouteDoors";

const NONE: Pin[] = [];

export type DoorChoice = {
  stops: Stop[];
  /** How many were selected. */
  total: number;
  /** How many of the best are taken, or null for all that were selected. */
  best: number | null;
  /** Whether the best were asked for where no storm gives any door a score. */
  lacksScores: boolean;
  setBest(count: number | null): void;
  leaveOut(pinId: string): void;
};

/** Which of the selected doors go on the routes. */
export function useDoorChoice(doors: RouteDoors): DoorChoice {
  const { now } = useServices();
  const total = doors.stops.length;
  const [best, setBest] = useState(total > MAX_PLANNED ? MAX_STOPS : null);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { scores, isLoading } = useDoorScores(
    best === null ? NONE : doors.pins,
  );

  const stops = useMemo(() => {
    const kept = doors.stops.filter(({ id }) => !leftOut.includes(id));
    if (best === null) return kept;
    const scored = doors.pins
      .filter(({ id }) => !leftOut.includes(id))
      .map((pin) => ({ pin, score: scores.get(pin)?.score ?? 0 }));
    return intersectionBy(kept, bestDoors(scored, best, now()), ({ id }) => id);
  }, [doors.stops, doors.pins, leftOut, best, scores, now]);

  const leaveOut = (pinId: string): void => setLeftOut([...leftOut, pinId]);
  const lacksScores = best !== null && !isLoading && scores.size === 0;
  return { stops, total, best, lacksScores, setBest, leaveOut };
}
