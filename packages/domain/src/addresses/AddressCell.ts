import { cellBounds, cellOf, cellsIn } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { cellToken, idSchema, onceEach } from "../core";
import type { Table } from "../core";
import { splitAddress } from "./AddressParts";
import { streetName } from "./Words";

/** An address point, to six decimals. */
export type House = LatLng & { address: string };

const MICRO = 1e6;
const GEOHASH_DIGITS = "0123456789bcdefghjkmnpqrstuvwxyz";
const CELLS_IN_BLOCK = 8;

/** Some of the houses that one import brought to one block. It never changes. */
const addressCellSchema = z.object({
  id: idSchema,
  block: z.string(),
  importId: idSchema,
  /** The `streetName` of each street in it, by which an address finds it. */
  streets: z.array(z.string()),
  /** A `Packed`, as JSON. */
  houses: z.string(),
});
export type AddressCell = z.infer<typeof addressCellSchema>;

/** Millionths of a degree from the corner of the block. */
type Entry = [firstWord: string, north: number, east: number];
/** Houses by what follows the first word of their address. */
type Packed = [rest: string, entries: Entry[]][];

export const addressCells: Table<AddressCell> = {
  schema: addressCellSchema,
  access: { owner: "server", ownerAlters: [], ownerRemoves: false },
  scopes: ({ block }) => [cellToken(block)],
  following: "cells",
  backup: "restore",
};

function blockOfCell(cell: string): string {
  const last = GEOHASH_DIGITS.indexOf(cell.slice(-1));
  return cell.slice(0, -1) + GEOHASH_DIGITS[last - (last % CELLS_IN_BLOCK)];
}

/**
 * The book is kept in blocks of eight map cells, each named by its first cell.
 * A single cell holds too few rural houses to be worth a document.
 */
export function addressBlockOf(point: LatLng): string {
  return blockOfCell(cellOf(point));
}

export function addressBlocksIn(box: Bounds): string[] {
  return uniq(cellsIn(box).map(blockOfCell));
}

export function addressBlockBounds(block: string): Bounds {
  const first = GEOHASH_DIGITS.indexOf(block.slice(-1));
  const last = block.slice(0, -1) + GEOHASH_DIGITS[first + CELLS_IN_BLOCK - 1];
  const { north, east } = cellBounds(last);
  return { ...cellBounds(block), north, east };
}

/** The house as the book will hold it. */
export function roundedHouse({ lat, lng, address }: House): House {
  return {
    lat: Math.round(lat * MICRO) / MICRO,
    lng: Math.round(lng * MICRO) / MICRO,
    address,
  };
}

function cornerOf(block: string): { south: number; west: number } {
  const { south, west } = cellBounds(block);
  return { south: Math.floor(south * MICRO), west: Math.floor(west * MICRO) };
}

export function packHouses(
  block: string,
  houses: readonly House[],
): Pick<AddressCell, "block" | "streets" | "houses"> {
  const { south, west } = cornerOf(block);
  const packed = new Map<string, Entry[]>();
  const streets = new Set<string>();
  for (const { lat, lng, address } of houses) {
    const firstWord = address.split(" ", 1)[0] ?? "";
    const rest = address.slice(firstWord.length);
    if (!packed.has(rest)) {
      packed.set(rest, []);
      streets.add(streetName(splitAddress(address).street));
    }
    const north = Math.round(lat * MICRO) - south;
    packed.get(rest)?.push([firstWord, north, Math.round(lng * MICRO) - west]);
  }
  return { block, streets: [...streets], houses: JSON.stringify([...packed]) };
}

type PackedRow = Pick<AddressCell, "block" | "houses">;

/** A row's houses. The same row gives the same list. */
export const housesOf = onceEach((row: PackedRow): readonly House[] => {
  const { south, west } = cornerOf(row.block);
  return (JSON.parse(row.houses) as Packed).flatMap(([rest, entries]) =>
    entries.map((entry) => ({
      lat: (south + entry[1]) / MICRO,
      lng: (west + entry[2]) / MICRO,
      address: entry[0] + rest,
    })),
  );
});
