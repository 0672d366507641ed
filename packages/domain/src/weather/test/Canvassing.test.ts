import { cellOf } from "@hailstep/geo";
import { pointsUnder } from "@hailstep/storms";
import { groupBy } from "es-toolkit";
import { report, ring, swath } from "../../../../storms/test/Signals";
import {
  cellsUnder,
  countDoors,
  enoughCells,
  isDueAKnock,
  rankCells,
  rankDoors,
} from "../..";

const pin = (more) => ({
  lat: 35,
  lng: -97,
  status: "new",
  knocks: [],
  doNotKnock: false,
  wasCustomer: false,
  ...more,
});

test("doors rank by score, then past customers, then the unknocked, then nearness to the best", () => {
  const scored = [
    [50, { id: "knocked", status: "no_answer" }],
    [50, { id: "far", lat: 35.2 }],
    [20, { id: "weak", wasCustomer: true }],
    [50, { id: "near", lat: 35.01 }],
    [50, { id: "customer", status: "customer", wasCustomer: true, lat: 35.3 }],
    [51, { id: "best", status: "no_answer" }],
  ].map(([score, more]) => ({ score, pin: pin(more) }));
  expect(rankDoors(scored, 5).map(({ id }) => id)).toEqual([
    "best",
    "customer",
    "near",
    "far",
    "knocked",
  ]);
});

test.each([
  ["not_interested", "2026-04-01", true],
  ["not_interested", "2026-05-07", false],
  ["no_answer", "2026-05-07", true],
])(
  "after a storm on 6 May, a door that was %s on %s is due a knock: %s",
  (status, at, isDue) => {
    expect(isDueAKnock(pin({ status, knocks: [{ at }] }), "2026-05-06")).toBe(
      isDue,
    );
  },
);

test("whole cells and the pins on a storm's edge add up to the pins under it", () => {
  const signals = [swath([ring(35, -97, 0.05)]), report(35.07, -96.93)];
  const pins = Array.from({ length: 4000 }, (_, at) =>
    pin({
      lat: 34.9 + ((at * 0.618034) % 1) * 0.2,
      lng: -97.1 + at / 20000,
      status: at % 3 ? "new" : "customer",
      wasCustomer: at % 3 === 0,
    }),
  );
  const byCell = groupBy(pins, (one) => cellOf(one));
  const cells = Object.entries(byCell).map(([cell, held]) => ({
    cell,
    ...countDoors([], held),
  }));

  const { whole, edge } = cellsUnder(signals, cells);
  const onEdge = pointsUnder(
    signals,
    edge.flatMap(({ cell }) => byCell[cell]),
  );
  expect(whole.length).toBeGreaterThan(50);
  expect(countDoors(whole, onEdge)).toEqual(
    countDoors([], pointsUnder(signals, pins)),
  );
});

test.each([
  [60, 1],
  [400, 2],
  [401, 3],
  [1e6, 500],
])("for %d pins, %d cells of 200 are fetched", (wanted, fetched) => {
  const cells = Array.from({ length: 500 }, () => ({ pins: 200 }));
  expect(enoughCells(cells, wanted)).toHaveLength(fetched);
});

test("cells rank by score, then by nearness to where the map is", () => {
  const rated = [
    ["far", 80, 36],
    ["weak", 40, 35],
    ["near", 80, 35.1],
  ].map(([cell, score, lat]) => ({ score, cell: { cell, lat, lng: -97 } }));
  expect(
    rankCells(rated, { lat: 35, lng: -97 }).map(({ cell }) => cell),
  ).toEqual(["near", "far", "weak"]);
});
