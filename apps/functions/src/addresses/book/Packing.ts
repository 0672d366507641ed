import {
  addressBlockOf,
  doorKey,
  packHouses,
  sameDoorFinder,
  tidyAddress,
} from "@hailstep/domain";
import type { AddressCell, House, SkippedRow } from "@hailstep/domain";
import { chunk, groupBy } from "es-toolkit";
import type { NumberedHouse } from "./Pieces";

/** About 25 kB, and never near a document's limit. */
const HOUSES_IN_ROW = 1000;

type Packing = { rows: AddressCell[]; skipped: SkippedRow[] };

/** Tells whether a house has the position and the address of an earlier one. */
function repeatTest(): (house: House) => boolean {
  const seen = new Map<string, string | Set<string>>();
  return ({ lat, lng, address }) => {
    const place = `${lat},${lng}`;
    const there = seen.get(place);
    // Most positions hold one house, whose address then needs no parsing.
    if (!there) {
      seen.set(place, address);
      return false;
    }
    const doors = typeof there === "string" ? new Set([doorKey(there)]) : there;
    const key = doorKey(address);
    const isRepeat = doors.has(key);
    seen.set(place, doors.add(key));
    return isRepeat;
  };
}

/** The rows that add these houses to a book which holds the `known` ones. */
export function packNewHouses(
  importId: string,
  blocks: Record<string, NumberedHouse[]>,
  known: readonly House[],
): Packing {
  const knownIn = groupBy(known, addressBlockOf);
  const skipped: SkippedRow[] = [];
  const rows = Object.entries(blocks).flatMap(([block, houses]) => {
    const findKnown = sameDoorFinder(knownIn[block] ?? []);
    const isRepeat = repeatTest();
    const added = houses
      .sort((a, b) => a.line - b.line)
      .map((house) => ({ ...house, address: tidyAddress(house.address) }))
      .filter((house) => {
        const reason = isRepeat(house) ? "repeat" : findKnown(house) && "known";
        if (reason) skipped.push({ line: house.line, reason });
        return !reason;
      });
    // A street's houses stay together, so that an address is found in few rows.
    const streets = groupBy(added, ({ address }) =>
      address.replace(/^\S*/, ""),
    );
    return chunk(Object.values(streets).flat(), HOUSES_IN_ROW).map(
      (some, page) => ({
        id: `${importId}_${block}_${page}`,
        importId,
        ...packHouses(block, some),
      }),
    );
  });
  return { rows, skipped };
}
