import {
  addressBlocksIn,
  houseAt,
  housesOf,
  roofBounds,
} from "@hailstep/domain";
import type { Door, House } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import type { AppReplica } from "../sync/Model";

export function blocksAt(point: LatLng): string[] {
  return addressBlocksIn(roofBounds(point));
}

/** Where a rep has typed only a house number, it is the house nearby with that. */
export function houseOfDoor(
  houses: readonly House[],
  door: LatLng & Partial<Door>,
): House | undefined {
  const start = door.address ? `${door.address} ` : "";
  return houseAt(
    houses.filter(({ address }) => address.startsWith(start)),
    door,
  );
}

/** From what the device holds. */
export async function lookUpHouse(
  replica: AppReplica,
  door: LatLng & Partial<Door>,
): Promise<House | undefined> {
  const rows = await replica.read((view) =>
    view.at("addressCells", blocksAt(door)),
  );
  return houseOfDoor(rows.flatMap(housesOf), door);
}
