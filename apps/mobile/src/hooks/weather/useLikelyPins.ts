import { countDoors, enoughCells, rankCells } from "@hailstep/domain";
import type { CellCount, Pin, RatedCell } from "@hailstep/domain";
import { centreOf } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { useMemo, useState } from "react";
import { countsIn } from "../../lib/pins/PinsIn";
import { useMapView } from "../../stores/MapView";
import { usePinsIn } from "../pins";
import { useCellRows, useRows } from "../sync";

type LikelyPins = {
  /** Empty until all have loaded. */
  pins: readonly Pin[];
  isLoading: boolean;
  /** Whether less promising pins were left unfetched. */
  isPartial: boolean;
};

const NO_PINS: Pin[] = [];
/** Up to this many pins in a box, all are fetched. */
const FEW_PINS = 1000;
const MOST_PINS = 10_000;

/**
 * The pins in a box among which the best `most` lie. Where an admin's totals
 * show many, cells are fetched best first, until enough pins are due.
 */
export function useLikelyPins(
  box: Bounds,
  rate: (cells: CellCount[]) => RatedCell[],
  most: number,
  isDue: (pin: Pin) => boolean = () => true,
): LikelyPins {
  const totals = useRows("cellTotals");
  const [wanted, setWanted] = useState(most);
  const inBox = useMemo(() => countsIn(totals.rows, box), [totals.rows, box]);
  const [focus] = useState(() =>
    centreOf(useMapView.getState().viewport?.bounds ?? box),
  );
  const ranked = useMemo(
    () => rankCells(rate(inBox), focus),
    [rate, inBox, focus],
  );
  const isCrowded = countDoors(inBox, []).pins > FEW_PINS;
  const cells = isCrowded ? enoughCells(ranked, Math.max(wanted, most)) : [];
  const isPartial = isCrowded && cells.length < ranked.length;

  const all = usePinsIn(isCrowded || totals.isLoading ? null : box);
  const best = useCellRows(
    "pins",
    cells.map(({ cell }) => cell),
  );
  const held = isCrowded ? best : all;
  const isLoading = held.isLoading || totals.isLoading;
  if (!isLoading && isPartial && wanted < MOST_PINS) {
    const due = held.rows.filter((pin) => !pin.doNotKnock && isDue(pin));
    const more = Math.min(2 * countDoors(cells, []).pins, MOST_PINS);
    if (due.length < most) setWanted(more);
  }
  return { pins: isLoading ? NO_PINS : held.rows, isLoading, isPartial };
}
