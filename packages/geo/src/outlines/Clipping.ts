import { intersection, union } from "polyclip-ts";
import { partsOf } from "../Geometry";
import type { Area } from "../Geometry";
import { areaOfParts } from "./Shapes";

/** What two areas share, or null where that is nothing. */
export function clipArea(area: Area, by: Area): Area | null {
  return areaOfParts(intersection(partsOf(area), partsOf(by)));
}

/** The same ground with no crossing and no overlap, or null where it is none. */
export function untangleArea(area: Area): Area | null {
  return areaOfParts(union(partsOf(area)));
}
