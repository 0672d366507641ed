import { outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { useMemo } from "react";
import type { MapShape } from "../../lib/map/Surface";

export function useTerritoryShapes(
  territories: readonly Territory[],
): MapShape[] {
  return useMemo(
    () =>
      territories.map(({ id, colour, polygon }) => {
        const area = outlineOf({ polygon });
        return { id, area, colour, fillOpacity: 0.15, width: 2 };
      }),
    [territories],
  );
}
