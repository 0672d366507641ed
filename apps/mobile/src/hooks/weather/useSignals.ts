import {
  recordToken,
  signalOf,
  stormToken,
  viewTokens,
} from "@hailstep/domain";
import { boundsOverlap } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { isEvidence, isOnMap, stormDayOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import { useMemo } from "react";
import { inDrawingOrder } from "../../lib/weather";
import { useTokenRows } from "../sync";
import { useSame } from "../useSame";

type Signals = { signals: Signal[]; isLoading: boolean };

export function useSignals(tokens: readonly string[]): Signals {
  const { rows, isLoading } = useTokenRows("stormSignals", tokens);
  return { signals: useMemo(() => rows.map(signalOf), [rows]), isLoading };
}

/** These signals, withdrawn and replaced ones too. */
export function useSignalsById(ids: readonly string[]): Signals {
  return useSignals(ids.map(recordToken));
}

export function useStormSignals(stormId: string | null): Signals {
  const { signals: ever, isLoading } = useSignals(
    stormId ? [stormToken(stormId)] : [],
  );
  const signals = useMemo(
    () => ever.filter((one) => one.stormId === stormId && isEvidence(one)),
    [ever, stormId],
  );
  return { signals, isLoading };
}

/** The signals to draw in a box, bottom first. Too wide a box has none. */
export function useSignalsIn(
  bounds: Bounds | null,
  { from, to, warnings }: { from: Date; to: Date; warnings: boolean },
): Signals & { isTooWide: boolean } {
  const [start, end] = [from.toISOString(), to.toISOString()];
  const box = useSame(bounds);
  const tokens = useMemo(() => {
    const days = { first: stormDayOf(start), last: stormDayOf(end) };
    return box ? viewTokens(box, days, warnings) : [];
  }, [box, start, end, warnings]);

  const { signals: held, isLoading } = useSignals(tokens ?? []);
  const signals = useMemo(() => {
    const isShown = (signal: Signal): boolean =>
      isOnMap(signal) &&
      signal.occurredAt <= end &&
      (signal.endedAt ?? signal.occurredAt) >= start;
    const inBox = held.filter((one) => box && boundsOverlap(one.bounds, box));
    return inDrawingOrder(inBox.filter(isShown));
  }, [held, box, start, end]);
  return { signals, isLoading, isTooWide: tokens === null };
}
