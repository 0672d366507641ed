import { mergeDelivery } from "@hailstep/noaa";
import type { Delivery } from "@hailstep/noaa";
import type { StormSignal } from "@hailstep/storms";

type Merged = {
  signals: StormSignal[];
  /** The reports that this reading is the first to lack. They stay for now. */
  doubtedIds: string[];
};

/**
 * An SPC file that is cut at the end of a row looks whole. So a report is
 * withdrawn only where the reading before this one lacked it too.
 */
export function mergeWarily(
  held: readonly StormSignal[],
  delivery: Delivery,
  doubtedBefore: readonly string[],
): Merged {
  const signals = mergeDelivery(held, delivery);
  const gone = new Set(
    signals
      .filter(
        ({ retired, replacedBy }) => retired === "withdrawn" && !replacedBy,
      )
      .map(({ id }) => id),
  );
  delivery.signals.forEach(({ id }) => gone.delete(id));
  doubtedBefore.forEach((id) => gone.delete(id));
  const doubted = held.filter(
    ({ id, retired }) => gone.has(id) && retired !== "withdrawn",
  );
  if (doubted.length === 0) return { signals, doubtedIds: [] };

  const asIfListed = {
    ...delivery,
    signals: [...delivery.signals, ...doubted],
  };
  return {
    signals: mergeDelivery(held, asIfListed),
    doubtedIds: doubted.map(({ id }) => id),
  };
}
