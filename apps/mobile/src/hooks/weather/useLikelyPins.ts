import { FEWEST_PINS, countDoors, enoughCells } from "@hailstep/domain";
import type { CellCount, Pin } from "@hailstep/domain";
import type { Bounds } from "@hailstep/geo";
import { useMemo } from "react";
import { countsIn } from "../../lib/pins/PinsIn";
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

/**
 * The pins in a box among which the best `most` lie. Where an admin's totals
 * show many, only the first cells are fetched, as `rank` orders them.
 */
export function useLikelyPins(
  box: Bounds,
  rank: (cells: CellCount[]) => CellCount[],
  most: number,
): LikelyPins {
  const totals = useRows("cellTotals");
  const inBox = useMemo(() => countsIn(totals.rows, box), [totals.rows, box]);
  const ranked = useMemo(() => rank(inBox), [rank, inBox]);
  const cells = enoughCells(ranked, most);
  const isPartial = cells.length < ranked.length;
  const isCrowded = countDoors(inBox, []).pins > FEWEST_PINS;
  const all = usePinsIn(isCrowded || totals.isLoading ? null : box);
  const best = useCellRows("pins", isCrowded ? cells : []);

  const held = isCrowded ? best : all;
  const isLoading = held.isLoading || totals.isLoading;
  return { pins: isLoading ? NO_PINS : held.rows, isLoading, isPartial };
}
