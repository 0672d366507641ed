import geohash from "ngeohash";
import type { Bounds } from "./Bounds";
import type { LatLng } from "./Geometry";

/** A map cell is a geohash of this length: about 0.6 by 0.4 miles. */
export const CELL_LENGTH = 6;

export function cellOf(point: LatLng, length = CELL_LENGTH): string {
  return geohash.encode(point.lat, point.lng, length);
}

export function cellBounds(cell: string): Bounds {
  const [south, west, north, east] = geohash.decode_bbox(cell);
  return { south, west, north, east };
}

/** No fewer than the cells that `cellsIn` would list, without listing them. */
export function countCellsIn(box: Bounds, length = CELL_LENGTH): number {
  const height = 180 / 2 ** Math.floor((length * 5) / 2);
  const width = 360 / 2 ** Math.ceil((length * 5) / 2);
  const rows = Math.ceil(box.north / height) - Math.ceil(box.south / height);
  const columns = Math.ceil(box.east / width) - Math.ceil(box.west / width);
  return (rows + 1) * (columns + 1);
}

export function cellsIn(box: Bounds, length = CELL_LENGTH): string[] {
  return geohash.bboxes(box.south, box.west, box.north, box.east, length);
}

/** The smallest cells of which at most `most` cover a box. */
export function coverOf(
  box: Bounds,
  most: number,
  longest = CELL_LENGTH,
): string[] {
  let length = longest;
  while (length > 1 && countCellsIn(box, length) > most) length--;
  return cellsIn(box, length);
}

/** A cell and each larger one around it: any cover of it holds one of these. */
export function enclosingCells(cell: string): string[] {
  return Array.from(cell, (_, index) => cell.slice(0, index + 1));
}
