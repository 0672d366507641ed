import { keepSignal, signalOf } from "@hailstep/domain";
import type { Door, KeptSignal } from "@hailstep/domain";
import { distanceMiles } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import { keyBy, orderBy, unionBy } from "es-toolkit";
import { useMemo } from "react";
import { changeNotice } from "../../lib/evidence/Entry";
import type { Entry } from "../../lib/evidence/Entry";
import { useRoofHistory, useSignalsById } from "../weather";

/** How many of each storm's records are offered before the rest are asked for. */
const LEADING = 3;

/** A record that a case holds or could hold. */
export type Candidate = Entry & { isLeading: boolean; keep(): KeptSignal };

/**
 * The signals that a case has kept, as they were unless `renewedIds` names
 * them, among the others that are on record near its roof.
 */
export function useCaseSignals(
  door: Door,
  kept: readonly KeptSignal[] | undefined,
  renewedIds: readonly string[],
): { candidates: Candidate[]; isLoading: boolean } {
  const { storms, isLoading } = useRoofHistory(door);
  const { signals } = useSignalsById(
    kept?.map(({ signal }) => signal.id) ?? [],
  );

  const candidates = useMemo(() => {
    const current = keyBy(signals, ({ id }) => id);
    const offer = (signal: Signal, place = 0): Candidate => ({
      signal,
      miles: distanceMiles(door, signal.geometry),
      isLeading: place < LEADING,
      keep: () => keepSignal(signal, door),
    });
    const held = (kept ?? []).map((copy) => {
      const now = current[copy.signal.id];
      if (now && renewedIds.includes(now.id)) return offer(now);
      const change = now && changeNotice(copy, now);
      return { ...offer(signalOf(copy.signal)), change, keep: () => copy };
    });
    const nearby = storms.flatMap(({ evidence }) =>
      evidence.map(({ signal }, place) => offer(signal, place)),
    );
    return orderBy(
      unionBy(held, nearby, ({ signal }) => signal.id),
      [({ signal }) => signal.day, "miles", ({ signal }) => signal.magnitude],
      ["desc", "asc", "desc"],
    );
  }, [door, kept, renewedIds, signals, storms]);
  return { candidates, isLoading };
}
