import { METRES_PER_MILE } from "@hailstep/geo";
import { groupBy, memoize } from "es-toolkit";
import type { Door } from "../core";
import type { House } from "./AddressCell";
import { splitAddress } from "./AddressParts";
import { houseAt, nearestWithin } from "./ReverseLookup";
import { plainWords, streetWords } from "./Words";

/** How far apart two sources may put one address: the roof and the mailbox. */
export const SAME_DOOR_MILES = 100 / METRES_PER_MILE;
/** This near, a pin is on the house's roof whatever address was typed for it. */
const SAME_SPOT_MILES = 5 / METRES_PER_MILE;

/** The "4b" of "Apt. 4-B" and of "# 4B". */
export function unitKey(unit: string): string {
  return plainWords(unit)
    .filter((word) => word.length === 1 || /\d/.test(word))
    .join("");
}

/** The same for each spelling of a door. The town is left out. */
export function doorKey(address: string): string {
  const { number, street, unit } = splitAddress(address);
  return `${unitKey(number)} ${streetWords(street).join(" ")} ${unitKey(unit)}`;
}

/** Finds, among these doors, the nearby one that has a given door's address. */
export function sameDoorFinder<Known extends Door>(
  doors: readonly Known[],
): (door: Door) => Known | undefined {
  const numberOf = ({ address }: Door): number => parseInt(address ?? "", 10);
  const byNumber = groupBy(doors, numberOf);
  const keyOf = memoize(doorKey);
  return (door) => {
    const { address } = door;
    if (!address) return undefined;
    const namesakes = byNumber[numberOf(door)]?.filter(
      (known) =>
        known.address === address ||
        (known.address && keyOf(known.address) === keyOf(address)),
    );
    return nearestWithin(namesakes ?? [], door, SAME_DOOR_MILES);
  };
}

/** The houses that none of these pins stands for. A pin stands for one at most. */
export function unpinnedHouses(
  houses: readonly House[],
  pins: readonly Door[],
): House[] {
  const sameDoor = sameDoorFinder(houses);
  const pinned = new Set(
    pins.map((pin) =>
      pin.address
        ? (sameDoor(pin) ?? nearestWithin(houses, pin, SAME_SPOT_MILES))
        : houseAt(houses, pin),
    ),
  );
  return houses.filter((house) => !pinned.has(house));
}
