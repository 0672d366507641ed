import { firstStepOf } from "../FirstStep";

const EMPTY = { pins: 0, houses: 0, territories: 0 };
const OWNER = { ...EMPTY, isAdmin: true };
const REP = { ...EMPTY, hasTerritory: true };

test.each([
  ["an owner with nothing starts from a storm", OWNER, "storm"],
  ["an owner pins imported houses", { ...OWNER, houses: 9 }, "pinHouses"],
  ["one pin needs a second", { ...OWNER, pins: 1 }, "second"],
  ["two pins make a route", { ...OWNER, pins: 2, houses: 9 }, "route"],
  [
    "a town of pins is zoomed in on",
    { ...OWNER, pins: 9e3, isTotals: true },
    "zoom",
  ],
  ["a rep with no territory is told what will come", EMPTY, "wait"],
  ["a rep is taken to a territory that is out of view", REP, "territory"],
  ["a rep in a bare territory knocks", { ...REP, territories: 1 }, "knock"],
  ["a rep who sees houses taps one", { ...REP, houses: 9 }, "tapHouse"],
])("%s", (_, outlook, step) => {
  expect(firstStepOf(outlook)).toBe(step);
});
