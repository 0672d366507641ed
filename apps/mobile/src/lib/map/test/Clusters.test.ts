import { boundsAround, isInBounds } from "@hailstep/geo";
import { range, sumBy } from "es-toolkit";
import fc from "fast-check";
import { ClusterIndex } from "../ClusterIndex";
import { MAX_PIN_MARKERS, clustersIn } from "../Clusters";
import { pinWeigher } from "../Filters";
import { hitAt } from "../Hits";
import { pinSpot } from "../PinMarkers";
import { meaningOf } from "../Press";
import { isForTotals } from "../Totals";
import { framed, placeAt, pointsBetween } from "../Viewport";

const ROOF = { lat: 35.46756, lng: -97.516428 };
const PHONE = { width: 360, height: 460 };
const TABLET = { width: 1366, height: 900 };
const everyPin = pinWeigher({ marks: [], onlyUnknocked: false }, null);

const viewOf = (miles, size = PHONE, centre = ROOF) => ({
  ...size,
  bounds: framed(boundsAround(centre, miles), size),
});
/** A step is about a metre. */
const pinAt = (id, north, east, status = "new") => ({
  id: String(id),
  lat: ROOF.lat + north * 9e-6,
  lng: ROOF.lng + east * 11e-6,
  address: null,
  status,
  doNotKnock: false,
});
function indexOf(pins) {
  const index = new ClusterIndex();
  pins.forEach((pin) => index.put(pin.id, pin));
  return index;
}
const spotsOf = (index, view) =>
  clustersIn(index, view, everyPin).map((group) => pinSpot(group, null, false));

function press(pins, view, point) {
  const index = indexOf(pins);
  const spots = spotsOf(index, view);
  const markers = spots.map(({ marker }) => marker);
  const layers = {
    pins: { spots, pinsIn: (box) => index.itemsIn(box, everyPin) },
    weather: { spots: [], signals: [] },
    houses: [],
    stops: [],
  };
  return meaningOf(
    hitAt(view, point, { markers, dots: [], shapes: [] }),
    layers,
    view,
  );
}

test("F17: one new pin among nine visited ones is on top, or counted as left", () => {
  const visited = range(9).map((id) => pinAt(id, id, id, "no_answer"));
  const index = indexOf([pinAt("new", 4, 5), ...visited]);
  expect(spotsOf(index, viewOf(2))).toMatchObject([
    { marker: { label: "10 pins, 1 left" } },
  ]);
  const markers = spotsOf(index, viewOf(0.05)).map(({ marker }) => marker);
  const top = Math.max(...markers.map(({ zIndex }) => zIndex));
  expect(markers.filter(({ zIndex }) => zIndex === top)).toMatchObject([
    { id: "new" },
  ]);
});

test.each([PHONE, TABLET])(
  "F19: from a roof to the county, 5,000 pins make few markers that add up, $width points wide",
  (size) => {
    const pins = range(5000).map((id) =>
      pinAt(id, (Math.floor(id / 100) - 20) * 45, ((id % 100) - 30) * 18),
    );
    const index = indexOf(pins);
    for (let miles = 0.01; miles < 40; miles *= 1.3) {
      const view = viewOf(miles, size);
      const clusters = clustersIn(index, view, everyPin);
      expect(clusters.length).toBeLessThanOrEqual(MAX_PIN_MARKERS);
      expect(sumBy(clusters, ({ count }) => count)).toBe(
        pins.filter((pin) => isInBounds(view.bounds, pin)).length,
      );
    }
  },
);

test("clusters keep twice as far apart when their text is twice the size", () => {
  const index = indexOf(
    range(900).map((id) => pinAt(id, (id % 30) * 120 - 1800, id * 4 - 1800)),
  );
  const view = viewOf(1.2);
  const clusters = clustersIn(index, view, everyPin, 2);
  const gaps = clusters.flatMap((one, at) =>
    clusters.slice(at + 1).map((other) => pointsBetween(view, one, other)),
  );
  expect(gaps).not.toEqual([]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(104);
});

test("what a map is sent to lies a marker's height below its controls", () => {
  const box = { south: 35.4, west: -97.51, north: 35.5, east: -97.5 };
  const size = { ...PHONE, covered: 56 };
  const view = { ...size, bounds: framed(box, size) };
  expect(placeAt(view, { x: 180, y: 56 + 40 }).lat).toBeCloseTo(box.north, 6);
});

test("after any drops, moves, knocks, deletions and filters, the counts are true", () => {
  const offset = fc.oneof(
    fc.constantFrom(0, 1),
    fc.integer({ min: -900, max: 900 }),
  );
  const status = fc.constantFrom("new", "no_answer", "customer");
  const weighers = {
    all: everyPin,
    customer: pinWeigher({ marks: ["customer"] }, null),
  };
  const step = fc.record({
    id: fc.nat(12),
    to: fc.option(fc.tuple(offset, offset, status)),
    miles: fc.constantFrom(0.02, 0.2, 0.4, 9),
    filter: fc.constantFrom("all", "all", "all", "customer"),
  });
  const holds = (steps) => {
    const index = new ClusterIndex();
    const model = new Map();
    for (const { id, to, miles, filter } of steps) {
      model.set(id, to && pinAt(id, ...to));
      index.put(String(id), model.get(id));
      const view = viewOf(miles);
      const shown = [...model.values()].filter(
        (pin) =>
          pin &&
          isInBounds(view.bounds, pin) &&
          ["all", pin.status].includes(filter),
      );
      const clusters = clustersIn(index, view, weighers[filter]);
      expect(sumBy(clusters, ({ count }) => count)).toBe(shown.length);
      expect(sumBy(clusters, ({ flagged }) => flagged)).toBe(
        shown.filter((pin) => pin.status === "new").length,
      );
      expect(new Set(index.itemsIn(view.bounds, weighers[filter]))).toEqual(
        new Set(shown),
      );
    }
  };
  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 60 }), holds),
    { seed: 7, numRuns: 40 },
  );
});

test("a press within a thumb's width opens the nearest pin, and none beyond it", () => {
  const pins = [pinAt("a", 0, 0), pinAt("b", 0, 18)];
  const view = viewOf(0.08);
  expect(press(pins, view, pinAt("", 15, 4))).toEqual({ pins: [pins[0]] });
  expect(press(pins, view, pinAt("", 30, 4))).toEqual({ signals: [] });
});

test("a cluster zooms in, unless its pins share one place as flats do", () => {
  const flats = range(400).map((id) => pinAt(id, 0, 0));
  expect(press(flats, viewOf(1), ROOF)).toHaveProperty("show");
  expect(press(flats, viewOf(0), ROOF).pins).toHaveLength(400);
});

test("an admin gets totals when far out or where the pins are too many, never at a roof", () => {
  const cells = (count, pins) => Array(count).fill({ pins });
  expect(isForTotals(viewOf(10), cells(1, 5))).toBe(true);
  expect(isForTotals(viewOf(0.8), cells(9, 900))).toBe(true);
  expect(isForTotals(viewOf(0.8), cells(9, 90))).toBe(false);
  expect(isForTotals(viewOf(0), cells(4, 9000))).toBe(false);
});
