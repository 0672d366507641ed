import { outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import type { PartWriter } from "./Csv";

export const territoriesGeoJson: PartWriter<Territory> = (
  territories,
  names,
  ends,
) => {
  const features = sortBy(territories, ["name"]).map((territory) => {
    const { id, name, colour, repIds } = territory;
    return {
      type: "Feature",
      id,
      properties: { name, colour, reps: repIds.map(names.person).join(", ") },
      geometry: outlineOf(territory),
    };
  });
  const more = features.map((one) => `,${JSON.stringify(one)}`).join("");
  const first = `{"type":"FeatureCollection","features":[${more.slice(1)}`;
  return (ends.isFirst ? first : more) + (ends.isLast ? "]}" : "");
};
