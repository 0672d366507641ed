import {
  countCorners,
  crossingOf,
  hasStrayHole,
  squareMilesOf,
} from "@hailstep/geo";
import type { Area } from "@hailstep/geo";

export const MAX_CORNERS = 5000;
/** About the size of a garage. */
const MIN_SQUARE_MILES = 1e-5;

export type OutlineFault =
  | "outline_too_detailed"
  | "outline_crosses"
  | "outline_hole_outside"
  | "outline_empty";

/** Why an area cannot be a territory, if it cannot. */
export function outlineFault(area: Area): OutlineFault | null {
  if (countCorners(area) > MAX_CORNERS) return "outline_too_detailed";
  if (crossingOf(area)) return "outline_crosses";
  if (hasStrayHole(area)) return "outline_hole_outside";
  return squareMilesOf(area) < MIN_SQUARE_MILES ? "outline_empty" : null;
}
