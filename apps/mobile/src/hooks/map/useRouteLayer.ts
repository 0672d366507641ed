import { stopsAhead } from "@hailstep/domain";
import { useMemo } from "react";
import type { MapDot } from "../../lib/map/Hits";
import { MapColours } from "../../lib/map/Marks";
import type { MapLine } from "../../lib/map/Surface";
import { currentRoute } from "../../lib/map/Work";
import { useMember, useRows } from "../sync";

/** What is left of the route in hand, whose pins a rep may not be able to see. */
export function useRouteLayer(): { lines: MapLine[]; dots: MapDot[] } {
  const route = currentRoute(useRows("routes").rows, useMember().userId);
  return useMemo(() => {
    const points = route ? stopsAhead(route) : [];
    const colour = MapColours.line;
    return {
      lines:
        points.length > 1 ? [{ id: "route", points, colour, width: 3 }] : [],
      dots: points.map((stop) => ({ ...stop, colour })),
    };
  }, [route]);
}
