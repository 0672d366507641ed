import {
  MAX_PINNED_HOUSES,
  SAME_DOOR_MILES,
  addressBlockBounds,
  cellToken,
  unpinnedHouses,
} from "@hailstep/domain";
import type { Door, House } from "@hailstep/domain";
import {
  boundsOf,
  boundsOfPoints,
  boundsOverlap,
  cellsIn,
  coverOf,
  insideTest,
  padBounds,
} from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import { chunk, uniq } from "es-toolkit";
import { Refusal, matchingAny, tableRef } from "../../core";
import type { RowTarget } from "../../rows";
import { bookRef, housesInBlocks } from "./Book";

const MAX_RANGES = 30;
/** The longest geohash that holds whole blocks. */
const RANGE_LENGTH = 5;
const BLOCKS_AT_ONCE = 10;

/** The blocks around an area that the book has houses in. */
async function blocksAround(target: RowTarget, area: Area): Promise<string[]> {
  const box = boundsOf(area);
  const found = await Promise.all(
    coverOf(box, MAX_RANGES, RANGE_LENGTH).map((prefix) =>
      bookRef(target)
        .where("block", ">=", prefix)
        .where("block", "<", `${prefix}~`)
        .select("block")
        .get(),
    ),
  );
  return uniq(
    found.flatMap(({ docs }) => docs.map((row): string => row.get("block"))),
  ).filter((block) => boundsOverlap(box, addressBlockBounds(block)));
}

/** One block's houses that lie in an area, and those of them that have no pin. */
export async function housesInArea(
  target: RowTarget,
  area: Area,
  block: string,
): Promise<{ inside: House[]; unpinned: House[] }> {
  const all = await housesInBlocks(target, [block]);
  const isInside = insideTest(area);
  const inside = all.filter(isInside);
  if (inside.length === 0) return { inside, unpinned: [] };

  const cells = cellsIn(padBounds(boundsOfPoints(inside), SAME_DOOR_MILES));
  const pins = await matchingAny(cells.map(cellToken), (tokens) =>
    tableRef(target.db, target.workspace.id, "pins")
      .where("scopes", "array-contains-any", tokens)
      .select("lat", "lng", "address"),
  );
  const doors = pins.map((pin) => pin.data() as Door);
  return { inside, unpinned: unpinnedHouses(all, doors).filter(isInside) };
}

/** It refuses as soon as more houses lack a pin than can be pinned at once. */
export async function surveyArea(
  target: RowTarget,
  area: Area,
): Promise<{ houses: number; unpinned: number; blocks: string[] }> {
  const survey = { houses: 0, unpinned: 0, blocks: [] as string[] };
  for (const some of chunk(await blocksAround(target, area), BLOCKS_AT_ONCE)) {
    await Promise.all(
      some.map(async (block) => {
        const { inside, unpinned } = await housesInArea(target, area, block);
        survey.houses += inside.length;
        survey.unpinned += unpinned.length;
        if (unpinned.length > 0) survey.blocks.push(block);
      }),
    );
    if (survey.unpinned > MAX_PINNED_HOUSES)
      throw new Refusal("too_many_houses");
  }
  return survey;
}
