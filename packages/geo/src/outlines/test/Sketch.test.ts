import {
  addCorner,
  areaOfSketch,
  contains,
  countCorners,
  crossingOf,
  moveCorner,
  removeCorner,
  sketchOf,
  startRing,
  traceRing,
} from "../..";

const at = (east, north) => ({ lat: 35 + north / 100, lng: -97 + east / 100 });
const square = (from, to) => [
  at(from, from),
  at(to, from),
  at(to, to),
  at(from, to),
];
const tapped = (...rings) =>
  rings.reduce(
    (sketch, taps) => taps.reduce(addCorner, startRing(sketch)),
    sketchOf(null),
  );
const holds = (sketch, point) => contains(areaOfSketch(sketch), point);

test("two corners are no area yet", () => {
  expect(areaOfSketch(tapped([at(0, 0), at(1, 1)]))).toBeNull();
});

test("a ring inside is a hole, and one outside or within the hole is a part", () => {
  const sketch = tapped(
    square(2, 8),
    square(0, 10),
    square(4, 6),
    square(20, 22),
  );
  expect([1, 3, 5, 15, 21].map((n) => holds(sketch, at(n, n)))).toEqual([
    true,
    false,
    true,
    false,
    true,
  ]);
  const area = areaOfSketch(sketch);
  expect(areaOfSketch(sketchOf(area))).toEqual(area);
});

test("a tap on a finished outline bends its nearest side", () => {
  const finished = sketchOf(areaOfSketch(tapped(square(0, 10))));
  const bent = addCorner(finished, at(14, 5));
  expect(bent.rings[0][2]).toEqual([at(14, 5).lng, at(14, 5).lat]);
  const moved = moveCorner(bent, { ring: 0, at: 2 }, at(6, 5));
  expect([holds(bent, at(8, 5)), holds(moved, at(8, 5))]).toEqual([
    true,
    false,
  ]);
});

test("a hole goes with its third corner", () => {
  const hole = square(2, 8).slice(1);
  const holed = sketchOf(areaOfSketch(tapped(square(0, 10), hole)));
  expect(removeCorner(holed, { ring: 1, at: 0 }).rings).toHaveLength(1);
});

test("a traced circle keeps few corners, and a straight stroke adds nothing", () => {
  const path = Array.from({ length: 300 }, (_, step) =>
    at(Math.cos(step / 48), Math.sin(step / 48)),
  );
  const sketch = traceRing(sketchOf(null), path);
  expect(countCorners(areaOfSketch(sketch))).toBeLessThan(30);
  expect(holds(sketch, at(0.9, 0))).toBe(true);
  expect(traceRing(sketch, [at(0, 0), at(1, 0), at(2, 0)])).toBe(sketch);
});

test("a trace that runs past its start does not cross itself", () => {
  const path = [at(-2, 0), at(10, 0), at(10, 10), at(0, 10), at(0, -2)];
  const area = areaOfSketch(traceRing(sketchOf(null), path));
  expect([crossingOf(area), countCorners(area)]).toEqual([null, 4]);
});
