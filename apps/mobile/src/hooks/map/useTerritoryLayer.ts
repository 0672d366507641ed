import { outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { boundsOverlap } from "@hailstep/geo";
import { memoize } from "es-toolkit";
import { useMemo } from "react";
import type { MapShape } from "../../lib/map/Surface";
import type { Viewport } from "../../lib/map/Viewport";
import { useRows } from "../sync";

function outlined(territory: Territory): MapShape {
  const { id, colour } = territory;
  return { id, area: outlineOf(territory), colour, fillOpacity: 0, width: 3 };
}

/** The territories in view. They are not filled, so that roofs show. */
export function useTerritoryLayer(viewport: Viewport | null): {
  territories: Territory[];
  shapes: MapShape[];
} {
  const { rows } = useRows("territories");
  const shapeOf = useMemo(() => memoize(outlined), []);
  const territories = rows.filter(
    ({ bounds }) => viewport && boundsOverlap(bounds, viewport.bounds),
  );
  return { territories, shapes: territories.map((it) => shapeOf(it)) };
}
