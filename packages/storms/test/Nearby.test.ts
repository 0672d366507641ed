import { distanceMiles } from "@hailstep/geo";
import {
  bestSignals,
  pointsNear,
  pointsUnder,
  roofHistory,
  signalsNear,
  talkingPoint,
} from "../src";
import { report, ring, swath } from "./Signals";

const ROOF = { lat: 35, lng: -97 };
const DOORS = Array.from({ length: 1500 }, (_, at) => ({
  lat: 34.7 + ((at * 0.618034) % 1) * 0.6,
  lng: -97.3 + (at / 1500) * 0.6,
}));

test.each([0, 1, 5])(
  "the doors within %d miles of a swath with a hole are those that a plain scan finds",
  (within) => {
    const signal = swath([ring(35, -97, 0.15), ring(35, -97, 0.05)]);
    const scanned = DOORS.map((point) => ({
      point,
      miles: distanceMiles(point, signal.geometry),
    })).filter(({ miles }) => miles <= within);

    const found = pointsNear(signal, DOORS, within).sort(
      (a, b) => a.point.lng - b.point.lng,
    );
    expect(scanned.length).toBeGreaterThan(200);
    expect(found).toEqual(
      scanned.map(({ point, miles }) => ({
        point,
        miles: expect.closeTo(miles, 9),
      })),
    );
  },
);

test("a roof's history has a row for each storm, newest first, with its best evidence first", () => {
  const old = report(35.01, -97, {
    day: "2026-04-01",
    stormId: "april",
    magnitude: 3,
  });
  const may = { stormId: "may" };
  const outer = swath([ring(35, -97, 0.1)], may);
  const core = swath([ring(35, -97, 0.02)], { ...may, magnitude: 1.5 });
  const seen = report(35.03, -97, { ...may, magnitude: 2 });
  const ignored = [
    report(35.08, -97),
    report(35, -97, { retired: "withdrawn" }),
    swath([ring(35, -97, 0.2)], { kind: "warning", magnitude: 3 }),
  ];

  const history = roofHistory([old, outer, core, seen, ...ignored], ROOF);
  expect(
    history.map(({ evidence }) => evidence.map((e) => [e.signal, e.score])),
  ).toEqual([
    [
      [seen, 63],
      [core, 45],
    ],
    [[old, 85]],
  ]);
});

test("each door is ranked by its best signal, and never by a warning", () => {
  const signals = [
    swath([ring(35, -97, 0.1)], { magnitude: 1.5 }),
    report(35.1, -97.1, { magnitude: 1.6 }),
    report(34.9, -96.85, { hazard: "wind", magnitude: 80 }),
  ];
  const best = bestSignals(
    [
      ...signals,
      swath([ring(35, -97, 0.3)], { kind: "warning", magnitude: 3 }),
    ],
    DOORS,
  );
  expect(DOORS.map((door) => best.get(door)?.score)).toEqual(
    DOORS.map((door) => signalsNear(signals, door, 5)[0]?.score),
  );
});

test("a storm lies over its swaths and the mile around each report", () => {
  const points = [35, 35.14, 35.51, 35.52].map((lat) => ({ lat, lng: -97 }));
  const signals = [swath([ring(35, -97, 0.1)]), report(35.5, -97)];
  expect(pointsUnder(signals, points).map(({ lat }) => lat)).toEqual([
    35, 35.51,
  ]);
});

test("at a door, this week's storm is named before a slightly stronger one of months ago", () => {
  const storm = (day, score) => ({ evidence: [{ score, signal: { day } }] });
  const old = storm("2026-01-10", 69);
  expect(talkingPoint([storm("2026-05-06", 65), old]).score).toBe(65);
  expect(talkingPoint([storm("2026-05-06", 10), old]).score).toBe(69);
});
