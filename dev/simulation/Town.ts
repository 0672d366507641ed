import { cellToken } from "@hailstep/domain";
import { boxArea, cellsIn } from "@hailstep/geo";
import type { Area, LatLng } from "@hailstep/geo";
import type { Dice } from "./Dice";

/** Three map cells in a row, so that pins and territories often cross them. */
const TOWN = { south: 35.465, west: -97.535, north: 35.468, east: -97.505 };
const WIDTH = TOWN.east - TOWN.west;

export const WHOLE_TOWN = boxArea(TOWN);
export const TOWN_TOKENS = cellsIn(TOWN).map(cellToken);

export function anyRoof(dice: Dice): LatLng {
  const share = (): number => (1 + dice.below(998)) / 1000;
  return {
    lat: TOWN.south + share() * (TOWN.north - TOWN.south),
    lng: TOWN.west + share() * WIDTH,
  };
}

export function anyHalfOfTown(dice: Dice): Area {
  const west = TOWN.west + (dice.below(6) / 10) * WIDTH;
  return boxArea({ ...TOWN, west, east: west + WIDTH / 2 });
}
