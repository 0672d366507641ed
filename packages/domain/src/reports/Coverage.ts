import type { Count } from "../core";
import type { CellTotal, Pin } from "../pins";
import { cellTally, isUnknocked } from "../pins/CellTotal";

/** A territory's pins, and those of them that still wait for a first knock. */
export type Coverage = { pins: number; unknocked: number };

/**
 * These counts ride on the map's totals, which every write of a pin reaches
 * anyway and which admins' devices hold. So they cost no write and no read.
 */
export function coverageCounts(pin: Pin, timeZone: string): Count[] {
  const counts = Object.fromEntries(
    pin.territoryIds.flatMap((id) => [
      [`${id}|pins`, 1],
      [`${id}|unknocked`, Number(isUnknocked(pin))],
    ]),
  );
  const totals = cellTally.pins?.(pin, timeZone) ?? [];
  return totals.map((total) => ({ ...total, counts }));
}

/** By territory id. A territory that never had a pin is left out. */
export function coverageOf(
  totals: readonly CellTotal[],
): Map<string, Coverage> {
  const coverage = new Map<string, Coverage>();
  for (const { counts } of totals) {
    for (const [key, count] of Object.entries(counts)) {
      const [id = "", measure] = key.split("|");
      if (measure !== "pins" && measure !== "unknocked") continue;
      const sum = coverage.get(id) ?? { pins: 0, unknocked: 0 };
      sum[measure] += count;
      coverage.set(id, sum);
    }
  }
  return coverage;
}

/** Rounded down, so that 100 means no door is left. NaN where there is no pin. */
export function percentKnocked({ pins, unknocked }: Coverage): number {
  return Math.floor((100 * (pins - unknocked)) / pins);
}
