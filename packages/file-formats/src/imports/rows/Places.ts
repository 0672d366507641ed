import { parseCoordinates, parseDegrees } from "@hailstep/domain";
import { toLatLng } from "@hailstep/geo";
import type { Area, LatLng, Position, Ring } from "@hailstep/geo";
import { pointOnFeature } from "@turf/point-on-feature";
import { wktToGeoJSON } from "betterknown";
import { attempt, isEqual } from "es-toolkit";
import { z } from "zod";
import type { Columns } from "../Columns";
import type { SheetRow } from "../sheets/Sheet";
import { isWellKnownText } from "../Values";
import { fieldText } from "./Fields";

type Fault = "no_coordinates" | "bad_coordinates" | "projected" | "swapped";
type Shape = { type?: unknown; coordinates?: unknown; geometries?: unknown };

const positionSchema = z
  .array(z.union([z.number(), z.string().transform(parseDegrees)]).nullable())
  .transform(([lng, lat]): Position => [lng ?? NaN, lat ?? NaN]);
const ringsSchema = z.array(z.array(positionSchema).min(3)).min(1);

function faultOf({ lat, lng }: LatLng): Fault | undefined {
  if (!Number.isFinite(lat + lng)) return "bad_coordinates";
  if (lat === 0 || lng === 0) return "no_coordinates";
  const [north, east] = [Math.abs(lat), Math.abs(lng)];
  if (north > 180 && east > 180) return "projected";
  if (north > 180 || east > 180) return "bad_coordinates";
  // The eastern US, swapped, lies in Antarctica.
  if (north > 90 || lat < -60)
    return east <= 90 ? "swapped" : "bad_coordinates";
  return undefined;
}

function shapeOf(row: SheetRow, columns: Columns): unknown {
  if (row.geometry) return row.geometry;
  const text = fieldText(row, columns.shape);
  if (!text || !isWellKnownText(text)) return undefined;
  return attempt(() => wktToGeoJSON(text.replace(/^SRID=\d+;/i, "")))[1];
}

/** The coordinates of each point or each polygon in a geometry. */
function membersOf(shape: unknown, kind: "Point" | "Polygon"): unknown[] {
  const { type, coordinates, geometries } = (shape ?? {}) as Shape;
  if (type === kind) return [coordinates];
  if (type === `Multi${kind}` && Array.isArray(coordinates)) return coordinates;
  return Array.isArray(geometries)
    ? geometries.flatMap((member) => membersOf(member, kind))
    : [];
}

function closed(ring: Ring): Ring {
  return isEqual(ring[0], ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

function areaOf(shape: unknown): Area | Fault | "no_outline" {
  const polygons = membersOf(shape, "Polygon");
  if (polygons.length === 0) return "no_outline";
  const parts = polygons.flatMap((polygon) => {
    const rings = ringsSchema.safeParse(polygon).data;
    return rings ? [rings.map(closed)] : [];
  });
  const [first, second] = parts;
  if (!first) return "bad_coordinates";
  for (const corner of parts.flat(2)) {
    const fault = faultOf(toLatLng(corner));
    if (fault) return fault;
  }
  return second
    ? { type: "MultiPolygon", coordinates: parts }
    : { type: "Polygon", coordinates: first };
}

export function outlineIn(
  row: SheetRow,
  columns: Columns,
): Area | Fault | "no_outline" {
  return areaOf(shapeOf(row, columns));
}

/** A point, or the middle of a parcel. */
function placeOfShape(shape: unknown): LatLng | Fault {
  let [position] = membersOf(shape, "Point");
  if (!position) {
    const area = areaOf(shape);
    if (area === "no_outline") return "no_coordinates";
    if (typeof area === "string") return area;
    position = pointOnFeature(area).geometry.coordinates;
  }
  const point = toLatLng(positionSchema.safeParse(position).data ?? [NaN, NaN]);
  return faultOf(point) ?? point;
}

function placeOfCells(row: SheetRow, columns: Columns): LatLng | Fault {
  const lat = fieldText(row, columns.lat);
  const lng = fieldText(row, columns.lng);
  const point =
    lat || lng
      ? { lat: parseDegrees(lat), lng: parseDegrees(lng) }
      : parseCoordinates(fieldText(row, columns.shape));
  return point ? (faultOf(point) ?? point) : "no_coordinates";
}

/** Where a row lies: by its geometry, or failing that by its columns. */
export function placeIn(row: SheetRow, columns: Columns): LatLng | Fault {
  const shape = shapeOf(row, columns);
  if (!shape) return placeOfCells(row, columns);
  const drawn = placeOfShape(shape);
  if (typeof drawn !== "string") return drawn;
  const written = placeOfCells(row, columns);
  return typeof written === "string" ? drawn : written;
}
