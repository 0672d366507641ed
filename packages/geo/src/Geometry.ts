import { z } from "zod";

export type LatLng = { lat: number; lng: number };

/** GeoJSON order: longitude, then latitude. */
export type Position = [number, number];
export type Ring = Position[];
type Point = { type: "Point"; coordinates: Position };
export type Polygon = { type: "Polygon"; coordinates: Ring[] };
type MultiPolygon = { type: "MultiPolygon"; coordinates: Ring[][] };
export type Area = Polygon | MultiPolygon;
export type Geometry = Point | Area;

const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
const position = z.tuple([lng, lat]);
const rings = z.array(z.array(position).min(4)).min(1);

export const latLngSchema = z.strictObject({ lat, lng });

export const areaSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: rings }),
  z.object({
    type: z.literal("MultiPolygon"),
    coordinates: z.array(rings).min(1),
  }),
]);

export function toPosition(point: LatLng): Position {
  return [point.lng, point.lat];
}

export function toLatLng(at: Position): LatLng {
  return { lat: at[1], lng: at[0] };
}

/** An area's parts, each an outer ring followed by its holes. */
export function partsOf(area: Area): Ring[][] {
  return area.type === "Polygon" ? [area.coordinates] : area.coordinates;
}
