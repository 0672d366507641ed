import { area as squareMetres } from "@turf/area";
import { METRES_PER_MILE } from "../Distance";
import type { Area } from "../Geometry";

export function squareMilesOf(area: Area): number {
  return squareMetres(area) / METRES_PER_MILE ** 2;
}
