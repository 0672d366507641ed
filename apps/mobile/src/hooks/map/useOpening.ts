import { boundsAround } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { useState } from "react";
import { UNITED_STATES, metresPerPoint } from "../../lib/map/Viewport";
import type { Viewport } from "../../lib/map/Viewport";
import { boundsOfWork, currentRoute } from "../../lib/map/Work";
import { useMapView } from "../../stores/MapView";
import { usePinsIn } from "../pins";
import { useMember, useRows } from "../sync";

const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 };
const COUNTRYWIDE_METRES_PER_POINT = 3000;
const AROUND_ME_MILES = 5;

/**
 * Where the map opens: the whole country until some work is known, and then
 * that work. It moves once at most, and never after the person has zoomed in
 * or another screen has sent the map somewhere.
 */
export function useOpening(
  viewport: Viewport | null,
  position: LatLng | null,
  isSent: boolean,
): Bounds {
  const { userId, isAdmin } = useMember();
  const [opening, setOpening] = useState<Bounds | null>(null);
  const routes = useRows("routes");
  const territories = useRows("territories");
  const totals = useRows("cellTotals");
  const watchAreas = useRows("watchAreas");
  const isFreelance =
    !isAdmin && !territories.isLoading && !territories.rows[0];
  const pins = usePinsIn(!opening && isFreelance ? WORLD : null);
  if (opening) return opening;

  const sources = [routes, territories, totals, watchAreas, pins];
  const isZoomed =
    viewport && metresPerPoint(viewport) < COUNTRYWIDE_METRES_PER_POINT;
  if (isSent || isZoomed) {
    setOpening(UNITED_STATES);
  } else if (!sources.some(({ isLoading }) => isLoading)) {
    const work = boundsOfWork({
      route: currentRoute(routes.rows, userId),
      territories: territories.rows,
      totals: totals.rows,
      pins: pins.rows,
      watchAreas: watchAreas.rows,
    });
    const found = work ?? (position && boundsAround(position, AROUND_ME_MILES));
    if (found) setOpening(found);
  }
  return UNITED_STATES;
}

/**
 * Where another map opens: on what the Map tab shows or, where that was covered
 * before any work was known, on the work.
 */
export function useOpeningAsTab(viewport: Viewport | null): Bounds {
  const [tab] = useState(useMapView.getState().viewport);
  const opening = useOpening(viewport ?? tab, null, false);
  return tab && opening === UNITED_STATES ? tab.bounds : opening;
}
