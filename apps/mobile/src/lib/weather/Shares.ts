import { MAX_CORNERS } from "@hailstep/domain";
import { clipArea, partsOf, simplifyArea, splitArea } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import type { SizeBand } from "@hailstep/storms";

/** A size band, or what lies of it within `part`, cut into equal territories. */
export function sharesOf(
  { swaths }: SizeBand,
  part: Area | null,
  count: number,
): Area[] {
  const coordinates = swaths.flatMap(({ geometry }) =>
    geometry.type === "Point" ? [] : partsOf(geometry),
  );
  const band: Area = { type: "MultiPolygon", coordinates };
  const ground = part ? clipArea(band, part) : band;
  return ground
    ? splitArea(ground, count).map((share) => simplifyArea(share, MAX_CORNERS))
    : [];
}
