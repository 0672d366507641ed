import { describeWithShared, sharedPath } from "../../../test/sharedData";
import {
  MILES_PER_DEGREE,
  distanceMiles,
  nearestNeighbourOrder,
  pathMiles,
} from "../src";

const square = (half) => [
  [-half, -half],
  [half, -half],
  [half, half],
  [-half, half],
  [-half, -half],
];
const frame = { type: "Polygon", coordinates: [square(1), square(0.25)] };

test.each([
  ["inside an area", 0.5, 0],
  ["beside an edge, far from its corners", 1.5, 0.5],
  ["in a hole", 0.15, 0.1],
])("measures a pin %s", (_, lng, degrees) => {
  expect(distanceMiles({ lat: 0, lng }, frame)).toBeCloseTo(
    degrees * MILES_PER_DEGREE,
    6,
  );
});

test("orders stops by nearest neighbour and counts the first leg", () => {
  const start = { lat: 0, lng: 0 };
  const stops = [3, -4, 1].map((lng) => ({ lat: 0, lng }));
  expect(nearestNeighbourOrder(start, stops)).toEqual([2, 0, 1]);
  expect(pathMiles(start, stops)).toBeCloseTo(15 * MILES_PER_DEGREE, 6);
});

describeWithShared("geo", "the reference cases", () => {
  test("every distance matches to a millionth of a mile", () => {
    const { cases } = require(sharedPath("geo/distances.json"));
    const wrong = cases.filter(
      ({ pin, geometry, miles }) =>
        !(Math.abs(distanceMiles(pin, geometry) - miles) <= 1e-6),
    );
    expect(cases).toHaveLength(200);
    expect(wrong.map(({ id }) => id)).toEqual([]);
  });

  test("every nearest-neighbour order matches", () => {
    const { cases } = require(sharedPath("geo/routes.json"));
    for (const { start, stops, ...expected } of cases) {
      const ordered = nearestNeighbourOrder(start, stops).map((i) => stops[i]);
      expect(ordered.map(({ id }) => id)).toEqual(
        expected.nearestNeighbourOrder,
      );
      expect(pathMiles(start, ordered)).toBeCloseTo(
        expected.nearestNeighbourMiles,
        5,
      );
    }
  });
});
