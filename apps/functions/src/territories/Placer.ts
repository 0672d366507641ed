import { territoryFinder } from "@hailstep/domain";
import type { Placement } from "@hailstep/domain";
import { cellOf, enclosingCells } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { uniq } from "es-toolkit";
import type { StoreView } from "../rows";

/** Places any of these points among the territories. */
export async function placerOf(
  view: StoreView,
  points: readonly LatLng[],
): Promise<(point: LatLng) => Placement> {
  const cells = uniq(points.flatMap((point) => enclosingCells(cellOf(point))));
  const near = await view.resolve(() =>
    cells.flatMap((cell) => view.find("territories", cell)),
  );
  return territoryFinder(uniq(near));
}
