import { area as squareMetres } from "@turf/area";
import { METRES_PER_MILE } from "../Distance";
import { partsOf } from "../Geometry";
import type { Area } from "../Geometry";

export function squareMilesOf(area: Area): number {
  return squareMetres(area) / METRES_PER_MILE ** 2;
}

/** Of all parts and holes. A ring's closing position is no corner. */
export function countCorners(area: Area): number {
  return partsOf(area)
    .flat()
    .reduce((sum, ring) => sum + ring.length - 1, 0);
}
