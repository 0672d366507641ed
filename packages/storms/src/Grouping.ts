import { partition, range, sortBy } from "es-toolkit";
import type { Signal } from "./Signal";
import { squareOf, stripsOf } from "./Strips";

const ROW = 4000;
const AROUND = [0, -1, 1].flatMap((row) =>
  [0, -1, 1].map((column) => row * ROW + column),
);

function squaresOf(signal: Signal): number[] {
  return stripsOf([signal]).flatMap(({ south, west, east }) =>
    range(squareOf(west), squareOf(east) + 1).map(
      (column) => squareOf(south) * ROW + column,
    ),
  );
}

/** Each square that the signals lie in, with the chain of signals that it joins. */
function chain(signals: readonly Signal[]): Map<number, Set<Signal>> {
  const occupants = new Map<number, Signal[]>();
  for (const signal of signals) {
    for (const square of squaresOf(signal)) {
      occupants.set(square, [...(occupants.get(square) ?? []), signal]);
    }
  }

  const groups = new Map<number, Set<Signal>>();
  for (const first of occupants.keys()) {
    const group = new Set<Signal>();
    const reached = [first];
    for (const square of reached) {
      const here = occupants.get(square);
      if (!here || groups.has(square)) continue;
      groups.set(square, group);
      reached.push(...AROUND.map((step) => square + step));
      for (const signal of here.filter((found) => !group.has(found))) {
        group.add(signal);
        reached.push(...squaresOf(signal));
      }
    }
  }
  return groups;
}

/**
 * Sorts one day's evidence into storms: hail in neighbouring squares is one
 * storm. Wind joins the hail beside it, but never ties two hail storms together.
 */
export function groupSignals(signals: readonly Signal[]): Signal[][] {
  const [hail, wind] = partition(
    sortBy(signals, ["id"]),
    ({ hazard }) => hazard === "hail",
  );
  const hailGroups = chain(hail);
  const loneWind: Signal[] = [];
  for (const report of wind) {
    const beside = squaresOf(report)
      .flatMap((square) => AROUND.map((step) => hailGroups.get(square + step)))
      .find(Boolean);
    if (beside) beside.add(report);
    else loneWind.push(report);
  }
  const groups = new Set([...hailGroups.values(), ...chain(loneWind).values()]);
  return [...groups].map((group) => [...group]);
}
