import { boundsAround } from "@hailstep/geo";
import fc from "fast-check";
import {
  addressBlockOf,
  addressBlocksIn,
  houseAt,
  housesOf,
  packHouses,
  roundedHouse,
  unpinnedHouses,
} from "..";

const METRE = 1 / 111_195;
const at = (metresNorth, address) => ({
  lat: 35.49 + metresNorth * METRE,
  lng: -97.545,
  address,
});
const street = [
  at(0, "101 Elm St"),
  at(20, "103 Elm St"),
  at(40, "105 Elm St"),
];
const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
const anyHouse = fc.record({
  lat: degrees(80),
  lng: degrees(179),
  address: fc.string({ minLength: 1 }),
});

test("any house comes out of its row as it went in", () => {
  fc.assert(
    fc.property(anyHouse.map(roundedHouse), (house) => {
      const row = packHouses(addressBlockOf(house), [house]);
      expect(JSON.stringify(housesOf(row))).toBe(JSON.stringify([house]));
    }),
    { seed: 6 },
  );
});

test("the blocks around a house include the one that holds it", () => {
  fc.assert(
    fc.property(anyHouse, (house) => {
      expect(addressBlocksIn(boundsAround(house, 0.02))).toContain(
        addressBlockOf(house),
      );
    }),
    { seed: 6 },
  );
});

test("a press gets the nearest address, and none out in a field", () => {
  expect(houseAt(street, at(12))?.address).toBe("103 Elm St");
  expect(houseAt(street, at(-25))?.address).toBe("101 Elm St");
  expect(houseAt(street, at(-35))).toBeUndefined();
});

test.each([
  ["its address, spelled otherwise", at(38, "103 ELM STREET, Enid, OK")],
  ["no address, on its roof", at(26, null)],
  ["a typed name, on its very spot", at(22, "The blue house")],
])("a pin with %s stands for the house", (_, pin) => {
  expect(unpinnedHouses(street, [pin])).toEqual([street[0], street[2]]);
});

test("a neighbour's pin, or a namesake's in the next town, stands for none", () => {
  const pins = [at(10, "102 Elm St"), at(5000, "103 Elm St")];
  expect(unpinnedHouses(street, pins)).toEqual(street);
});

test("one flat's pin leaves the other flats of its address unpinned", () => {
  const flats = [at(0, "9 Oak Ave"), at(8, "9 Oak Ave")];
  expect(unpinnedHouses(flats, [flats[1]])).toEqual([flats[0]]);
});
