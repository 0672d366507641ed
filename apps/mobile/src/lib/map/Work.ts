import { cellCountsOf, stopsAhead } from "@hailstep/domain";
import type { CellTotal, Route } from "@hailstep/domain";
import {
  boundsAround,
  boundsOfPoints,
  cornersOfBox,
  isInBounds,
  toLatLng,
} from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { maxBy } from "es-toolkit";

const AROUND_A_TOTAL_MILES = 0.15;

type Work = {
  route: Route | undefined;
  territories: readonly { bounds: Bounds }[];
  totals: readonly CellTotal[];
  pins: readonly LatLng[];
  watchAreas: readonly { bounds: Bounds }[];
};

/** The route that someone was last walking, or was last given. */
export function currentRoute(
  routes: readonly Route[],
  userId: string,
): Route | undefined {
  const own = routes.filter(
    (it) => it.status === "active" && it.assigneeId === userId,
  );
  return maxBy(own, ({ updatedAt }) => Date.parse(updatedAt));
}

function cornersOf(box: Bounds): LatLng[] {
  return cornersOfBox(box).map(toLatLng);
}

/** Where the map opens: on the most particular work that there is. */
export function boundsOfWork(work: Work): Bounds | undefined {
  const outlying = work.totals
    .flatMap(cellCountsOf)
    .filter(
      (cell) => !work.territories.some((it) => isInBounds(it.bounds, cell)),
    )
    .map((cell) => boundsAround(cell, AROUND_A_TOTAL_MILES));
  const places = [
    work.route ? stopsAhead(work.route) : [],
    [...work.territories.map(({ bounds }) => bounds), ...outlying].flatMap(
      cornersOf,
    ),
    work.pins,
    work.watchAreas.flatMap(({ bounds }) => cornersOf(bounds)),
  ].find((points) => points.length > 0);
  return places && boundsOfPoints(places);
}
