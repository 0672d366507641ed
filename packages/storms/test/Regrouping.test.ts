import { regroup, stripsTouch } from "../src";
import { report, ring, swath } from "./Signals";

const WIND = { hazard: "wind", magnitude: 70 };

test("a swath and the reports beside it are one storm, and wind ties no two storms together", () => {
  const bridge = [-96.85, -96.75, -96.65, -96.55].map((lng) =>
    report(35, lng, WIND),
  );
  const { storms } = regroup(
    [
      swath([ring(35, -97, 0.1)]),
      swath([ring(35, -97, 0.03)], { magnitude: 1.5 }),
      report(35.02, -97, { magnitude: 1.75, place: "Norman, OK" }),
      report(35, -96.45),
      ...bridge,
    ],
    [],
  );

  expect(storms).toMatchObject([
    {
      place: "Norman, OK",
      radarInches: 1.5,
      reportedInches: 1.75,
      windMph: 70,
      hailReports: 1,
    },
    { radarInches: null, reportedInches: 1, windReports: 1 },
    { reportedInches: null, windReports: 1 },
  ]);
  expect(
    stripsTouch(storms[0].strips, { lat: 35.4, lng: -97, miles: 20 }),
  ).toBe(true);
  expect(
    stripsTouch(storms[0].strips, { lat: 35.4, lng: -97, miles: 15 }),
  ).toBe(false);
});

test("a wide swath outranks one bright radar cell", () => {
  const speck = [1, 2, 3].map((magnitude) =>
    swath([ring(37, -97, 0.005)], { magnitude }),
  );
  const { storms } = regroup([...speck, swath([ring(35, -97, 0.1)])], []);
  expect(storms.map(({ radarInches }) => radarInches)).toEqual([1, 3]);
});

test("a storm keeps its id when its signals are replaced", () => {
  const first = regroup([swath([ring(35, -97, 0.1)])], []);
  const gone = { ...first.signals[0], retired: "replaced" };
  const next = regroup([gone, swath([ring(35, -97, 0.2)])], first.storms);
  expect(next.storms).toMatchObject([
    { id: first.storms[0].id, isRetired: false },
  ]);
});

test("two storms that grow together become one, and the other's id leads to it", () => {
  const first = regroup([report(35, -97.05), report(35, -96.85)], []);
  const [kept, merged] = regroup(
    [...first.signals, report(35, -96.95)],
    first.storms,
  ).storms;
  expect(kept).toMatchObject({ hailReports: 3, formerIds: [merged.id] });
  expect(merged).toMatchObject({ isRetired: true, replacedBy: kept.id });
});
