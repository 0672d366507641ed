import fc from "fast-check";
import {
  boxArea,
  cellOf,
  cellsThatDiffer,
  clipArea,
  closeRing,
  contains,
  countCorners,
  crossingOf,
  distanceMiles,
  hasStrayHole,
  insideTest,
  outlineAround,
  simplifyArea,
  splitArea,
  squareMilesOf,
  untangleArea,
} from "../..";

const polygon = (...rings) => ({
  type: "Polygon",
  coordinates: rings.map(closeRing),
});
/** A ring around one spot, with a corner at each of these distances from it. */
const star = (reaches, lng = -97.5) =>
  reaches.map((reach, at) => {
    const angle = (2 * Math.PI * at) / reaches.length;
    return [lng + reach * Math.cos(angle), 35.5 + reach * Math.sin(angle)];
  });
const wavy = (corners) =>
  Array.from({ length: corners }, (_, at) => 0.04 + 0.01 * Math.sin(at / 3));
const GRID = Array.from({ length: 1600 }, (_, at) => ({
  lat: 35.4401 + Math.floor(at / 40) * 0.003 + (at % 7) * 1e-5,
  lng: -97.5601 + (at % 40) * 0.003 + (at % 41) * 1e-5,
}));
const BOW_TIE = polygon([
  [0, 0],
  [2, 2],
  [2, 0],
  [0, 2],
]);
const HOLED = polygon(star(wavy(700)), star([0.01, 0.01, 0.01, 0.01]));
const TWO_PARTS = {
  type: "MultiPolygon",
  coordinates: [HOLED.coordinates, [closeRing(star(wavy(9), -97.6))]],
};
const reaches = fc.array(
  fc.integer({ min: 5, max: 60 }).map((reach) => reach / 1000),
  { minLength: 4, maxLength: 30 },
);
const SEEDED = { seed: 3, numRuns: 40 };

test("a crossing is found where it is, also between a hole and its ring", () => {
  expect(crossingOf(BOW_TIE)).toEqual({ lat: 1, lng: 1 });
  expect(crossingOf(TWO_PARTS)).toBeNull();
  const burst = polygon(star(wavy(20)), star([0.01, 0.09, 0.01]));
  expect(crossingOf(burst)).not.toBeNull();
});

test("a repeated corner is no crossing", () => {
  const corners = star(wavy(6));
  expect(crossingOf(polygon(corners.flatMap((at) => [at, at])))).toBeNull();
});

test("a hole beside its ring is stray", () => {
  expect(hasStrayHole(TWO_PARTS)).toBe(false);
  expect(hasStrayHole(polygon(star(wavy(8)), star(wavy(8), -98)))).toBe(true);
});

test("untangling a bow tie gives its two halves", () => {
  expect(untangleArea(BOW_TIE).coordinates).toHaveLength(2);
});

test("the prepared test agrees with `contains`, with holes and parts too", () => {
  const agrees = (area) =>
    expect(GRID.map(insideTest(area))).toEqual(
      GRID.map((point) => contains(area, point)),
    );
  agrees(TWO_PARTS);
  fc.assert(
    fc.property(reaches, (ring) => agrees(polygon(star(ring)))),
    SEEDED,
  );
});

test("the cells that differ hold every point that a moved corner affects", () => {
  const check = (ring, reach) => {
    const before = polygon(star(ring));
    const after = polygon(star([reach / 1000, ...ring.slice(1)]));
    const cells = cellsThatDiffer(before, after, 256);
    const missed = GRID.filter(
      (point) =>
        contains(before, point) !== contains(after, point) &&
        !cells.some((cell) => cellOf(point).startsWith(cell)),
    );
    expect(missed).toEqual([]);
  };
  fc.assert(
    fc.property(reaches, fc.integer({ min: 1, max: 60 }), check),
    SEEDED,
  );
});

test("an outline that has not moved differs nowhere", () => {
  expect(cellsThatDiffer(HOLED, structuredClone(HOLED), 256)).toEqual([]);
});

test("shares are of equal size, and each point lies in exactly one", () => {
  const shares = splitArea(HOLED, 5);
  expect(shares).toHaveLength(5);
  for (const share of shares) {
    expect(crossingOf(share)).toBeNull();
    expect(squareMilesOf(share) / squareMilesOf(HOLED)).toBeCloseTo(0.2, 2);
  }
  expect(
    GRID.map((point) => shares.filter((s) => contains(s, point)).length),
  ).toEqual(GRID.map((point) => Number(contains(HOLED, point))));
});

test("shares hold equally many houses where houses are given", () => {
  const houses = GRID.filter((at) => at.lng > -97.49 && contains(HOLED, at));
  const counts = splitArea(HOLED, 3, houses).map(
    (share) => houses.filter(insideTest(share)).length,
  );
  expect(counts).toHaveLength(3);
  expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(3);
});

test("clipping keeps what is shared, or nothing", () => {
  const east = boxArea({ south: 35, west: -97.5, north: 36, east: -97 });
  const share = squareMilesOf(clipArea(HOLED, east)) / squareMilesOf(HOLED);
  expect(share).toBeCloseTo(0.5, 1);
  expect(clipArea(HOLED, BOW_TIE)).toBeNull();
});

test("simplifying keeps the shape and its hole", () => {
  const simple = simplifyArea(HOLED, 200);
  expect(countCorners(simple)).toBeLessThanOrEqual(200);
  expect(simple.coordinates).toHaveLength(2);
  expect(squareMilesOf(simple) / squareMilesOf(HOLED)).toBeCloseTo(1, 1);
  expect(simplifyArea(HOLED, 5000)).toBe(HOLED);
});

test("an outline around points in a row holds them all, and little else", () => {
  const row = GRID.slice(0, 5);
  const outline = outlineAround(row, 0.02);
  expect(row.every(insideTest(outline))).toBe(true);
  expect(distanceMiles(GRID[40], outline)).toBeGreaterThan(0.1);
});
