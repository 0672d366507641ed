import { cellCountsOf } from "@hailstep/domain";
import type { CellTotal, Territory } from "@hailstep/domain";
import {
  boundsAround,
  boundsOfPoints,
  cornersOfBox,
  toLatLng,
} from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { maxBy } from "es-toolkit";
import { t } from "../../i18n";
import { formatCount } from "../Format";
import { UNITED_STATES } from "../map/Viewport";

/** The box around these territories, or with none, around the most pins. */
export function extentOf(
  territories: readonly Territory[],
  totals: readonly CellTotal[] = [],
): Bounds {
  const corners = territories.flatMap(({ bounds }) => cornersOfBox(bounds));
  if (corners.length > 0) return boundsOfPoints(corners.map(toLatLng));
  const busiest = maxBy(totals.flatMap(cellCountsOf), ({ pins }) => pins);
  return busiest ? boundsAround(busiest, 0.5) : UNITED_STATES;
}

export function formatSquareMiles(size: number): string {
  const miles = size < 100 ? Number(size.toPrecision(2)) : formatCount(size);
  return t("territories.size", { miles });
}

export function formatPins(count: number, isExact = true): string {
  const total = formatCount(count);
  return isExact
    ? t("territories.pins", { count, total })
    : t("territories.aboutPins", { total });
}
