import { boundsAround } from "@hailstep/geo";
import { intersection } from "es-toolkit";
import { report } from "../../../../storms/test/Signals";
import { isStale, signalScopes, viewTokens } from "../..";

const YEAR = { first: "2025-05-31", last: "2026-05-31" };
const view = (miles, days = YEAR, warnings = false) =>
  viewTokens(boundsAround({ lat: 35, lng: -97 }, miles), days, warnings);
const finds = (tokens, signal) =>
  intersection(tokens, signalScopes(signal)).length > 0;

test.each([1, 60])(
  "a view of %d miles finds the signals of each of its months, and none from afar",
  (miles) => {
    const days = ["2025-05-31", "2025-12-01", "2026-02-28", "2026-05-31"];
    expect(
      days.filter((day) => finds(view(miles), report(35, -97, { day }))),
    ).toEqual(days);
    expect(finds(view(miles), report(39, -105))).toBe(false);
  },
);

test("warnings are fetched only where they are asked for", () => {
  const warning = report(35, -97, { kind: "warning" });
  expect(
    [false, true].map((isOn) => finds(view(1, YEAR, isOn), warning)),
  ).toEqual([false, true]);
});

test("a wide view fetches a week, and never a year", () => {
  expect(view(200)).toBeNull();
  expect(
    finds(
      view(200, { first: "2026-05-01", last: "2026-05-07" }),
      report(36, -95),
    ),
  ).toBe(true);
});

test("a source is stale while it fails or once its schedule stops, and not for being quiet", () => {
  const health = { isFailing: false, staleAt: "2026-05-06T12:40:00.000Z" };
  const at = (clock) => new Date(`2026-05-06T${clock}Z`);
  expect(isStale(health, at("12:39"))).toBe(false);
  expect(isStale(health, at("12:41"))).toBe(true);
  expect(isStale({ ...health, isFailing: true }, at("12:00"))).toBe(true);
});
