import { outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import type { Names } from "./Csv";

export function territoriesGeoJson(
  territories: readonly Territory[],
  names: Names,
): string {
  const features = sortBy(territories, ["name"]).map((territory) => {
    const { id, name, colour, repIds } = territory;
    return {
      type: "Feature",
      id,
      properties: { name, colour, reps: repIds.map(names.person).join(", ") },
      geometry: outlineOf(territory),
    };
  });
  return JSON.stringify({ type: "FeatureCollection", features });
}
