import { stopsAhead, stopsOf } from "@hailstep/domain";
import type { Stop } from "@hailstep/domain";
import { intersectionBy } from "es-toolkit";
import { useMemo } from "react";
import { routeLines } from "../../lib/map/Drawing";
import type { MapDot } from "../../lib/map/Hits";
import { MapColours } from "../../lib/map/Marks";
import type { MapLine } from "../../lib/map/Surface";
import { currentRoute } from "../../lib/map/Work";
import { useMember, useRows } from "../sync";

/** What is left of the route in hand, whose pins a rep may not be able to see. */
export function useRouteLayer(): {
  lines: MapLine[];
  stops: (MapDot & Stop)[];
} {
  const route = currentRoute(useRows("routes").rows, useMember().userId);
  return useMemo(() => {
    // In the route's own order, or a door logged out of turn would bend the line back.
    const points = route
      ? intersectionBy(stopsOf(route), stopsAhead(route), ({ id }) => id)
      : [];
    return {
      lines: routeLines(points),
      stops: points.map((stop) => ({ ...stop, colour: MapColours.line })),
    };
  }, [route]);
}
