import { joinAddress, splitAddress } from "@hailstep/domain";
import type { Door } from "@hailstep/domain";
import { formatCoordinate } from "../Format";

/** A door as someone on its street would name it: with no town. */
export function shortDoor(door: Door): string {
  if (!door.address) return formatCoordinate(door);
  const parts = splitAddress(door.address);
  return (
    joinAddress({ ...parts, city: "", state: "", zip: "" }) || door.address
  );
}
