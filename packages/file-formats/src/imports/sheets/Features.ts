import { isPlainObject, uniq } from "es-toolkit";
import { cellText, firstRows, mapPieces, piecesOf } from "./Sheet";
import type { Pieces, Sheet } from "./Sheet";

export type NumberedFeature = { line: number; feature: unknown };

/** A GeoJSON feature, a bare geometry, or a plain record of fields. */
function partsOf(feature: unknown): {
  fields: Record<string, unknown>;
  geometry?: unknown;
} {
  if (typeof feature !== "object" || !feature) return { fields: {} };
  const fields = feature as Record<string, unknown>;
  if ("coordinates" in fields) return { fields, geometry: feature };
  const { properties, geometry } = fields;
  return { fields: isPlainObject(properties) ? properties : fields, geometry };
}

export function featureSheet(
  name: string,
  features: Pieces<NumberedFeature>,
  /** The features whose properties are the columns. */
  typical = firstRows(features),
): Sheet {
  const headers = uniq(
    typical.flatMap(({ feature }) => Object.keys(partsOf(feature).fields)),
  );
  const pieces = mapPieces(features, (some) =>
    some.map(({ line, feature }) => {
      const { fields, geometry } = partsOf(feature);
      const cells = headers.map((header) => cellText(fields[header]));
      return { line, cells, geometry };
    }),
  );
  return { name, headers, sample: firstRows(pieces), pieces };
}

/** A map layer that is held whole. */
export function layerSheet(name: string, features: readonly unknown[]): Sheet {
  const all = features.map((feature, index) => ({ line: index + 1, feature }));
  return featureSheet(name, piecesOf(all), all);
}
