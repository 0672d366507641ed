import { range } from "es-toolkit";
import fc from "fast-check";
import { describeWithShared, sharedPath } from "../../../test/sharedData";
import {
  boundsOfPoints,
  boundsOverlap,
  evenShares,
  inOrder,
  nearestNeighbourOrder,
  pathMiles,
  shortestOrder,
  streetOrder,
} from "../src";

/** Steps of about 11 yards east and north. */
const at = (east, north) => ({ lat: 35 + north / 1e4, lng: -97 + east / 1e4 });
const START = at(0, 0);
const anyStops = (maxLength) =>
  fc.array(
    fc.tuple(fc.nat(40), fc.nat(40)).map(([east, north]) => at(east, north)),
    { maxLength, size: "max" },
  );
const milesBy = (order, stops, start = START) =>
  pathMiles(start, inOrder(stops, order(start, stops)));

const orderings = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item, index) =>
        orderings(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
      );

describe("the shortest order", () => {
  test("equals the best of all orders for a few stops", () => {
    const isBest = (stops) => {
      const all = orderings(stops).map((way) => pathMiles(START, way));
      expect(milesBy(shortestOrder, stops)).toBeCloseTo(Math.min(...all), 8);
    };
    fc.assert(fc.property(anyStops(6), isBest), { seed: 7, numRuns: 40 });
  });

  test("has each stop once, never loses to nearest neighbour, and repeats", () => {
    const isSound = (stops) => {
      const order = shortestOrder(START, stops);
      expect(order.toSorted((a, b) => a - b)).toEqual(range(stops.length));
      expect(shortestOrder(START, stops)).toEqual(order);
      expect(milesBy(() => order, stops)).toBeLessThanOrEqual(
        milesBy(nearestNeighbourOrder, stops),
      );
    };
    const examples = [[[]], [[START]], [Array(20).fill(at(3, 3))]];
    fc.assert(fc.property(anyStops(60), isSound), {
      seed: 7,
      numRuns: 12,
      examples,
    });
  });
});

describeWithShared("geo", "the reference routes", () => {
  test("no shortest order is 1% over the proven optimum", () => {
    const { cases } = require(sharedPath("geo/routes.json"));
    const long = cases.filter(
      ({ start, stops, optimalMiles }) =>
        milesBy(shortestOrder, stops, start) > optimalMiles * 1.01,
    );
    expect(long.map(({ id }) => id)).toEqual([]);
  });
});

describe("the order by street", () => {
  /** Runs east, with its odd side to the south. */
  const street = (name, north, numbers = range(101, 111), east = 0) =>
    numbers.map((number) => ({
      ...at(east + number - 100, north + (number % 2 ? 0 : 4)),
      house: { street: name, number },
    }));
  const walked = (stops, start = START) =>
    inOrder(stops, streetOrder(start, stops))
      .map(({ house }) => (house ? `${house.street}${house.number}` : "?"))
      .join(" ");

  test("F24: goes up one side and down the other, from the nearer end", () => {
    expect(walked(street("", 0))).toBe(
      "101 103 105 107 109 110 108 106 104 102",
    );
    expect(walked(street("", 0), at(12, 5))).toBe(
      "110 108 106 104 102 101 103 105 107 109",
    );
  });

  test("finishes a street before the nearer houses over the back fence", () => {
    const numbers = [101, 102, 109, 110];
    expect(
      walked([...street("B", 5, numbers), ...street("A", 0, numbers)]),
    ).toBe("A101 A109 A110 A102 B101 B109 B110 B102");
  });

  test("never enters a street at its middle", () => {
    expect(walked(street("", 0, [101, 120, 141]), at(19, 6))).toBe(
      "101 141 120",
    );
  });

  test("keeps apart two streets of one name", () => {
    const far = street("", 0, [103, 107], 900);
    expect(walked([...far, ...street("", 0, [101, 105])])).toBe(
      "101 105 103 107",
    );
  });

  test("puts a pin with no address between its neighbours", () => {
    const unknown = { ...at(3, 0), house: null };
    expect(walked([unknown, ...street("", 0, [101, 105, 102])])).toBe(
      "101 ? 105 102",
    );
  });
});

describe("even shares", () => {
  test("hold each point once, and differ in size by at most one", () => {
    const isEven = (points, count) => {
      const shares = evenShares(points, count);
      const sizes = shares.map((share) => share.length);
      expect(shares).toHaveLength(count);
      expect(shares.flat()).toHaveLength(points.length);
      expect(new Set(shares.flat()).size).toBe(points.length);
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    };
    const counts = fc.integer({ min: 1, max: 12 });
    fc.assert(fc.property(anyStops(200), counts, isEven), { seed: 7 });
  });

  test("of a square of houses are its quarters", () => {
    const houses = range(144).map((n) =>
      at((n % 12) * 1.2, Math.floor(n / 12)),
    );
    const boxes = evenShares(houses, 4).map(boundsOfPoints);
    for (const box of boxes) {
      expect(box.north - box.south).toBeCloseTo(5e-4, 8);
      expect(boxes.filter((other) => boundsOverlap(box, other))).toEqual([box]);
    }
  });
});
