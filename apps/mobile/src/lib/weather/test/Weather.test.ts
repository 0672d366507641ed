import { countCorners, insideTest, squareMilesOf } from "@hailstep/geo";
import {
  report,
  ring,
  swath,
} from "../../../../../../packages/storms/test/Signals";
import { outlineAt, signalColour, signalWhen } from "..";
import { groundUnder } from "../Ground";
import { sharesOf } from "../Shares";

const SWATH = swath([ring(35, -97, 0.1)], {
  occurredAt: "2026-05-06T12:00:00.000Z",
  endedAt: "2026-05-07T12:00:00.000Z",
});

test("a report shows the local date where it fell, and a swath its window", () => {
  const late = report(35, -97, { occurredAt: "2026-05-07T02:30:00.000Z" });
  expect(signalWhen(late)).toBe("May 6, 2026, 9:30 PM CDT");
  expect(signalWhen(SWATH)).toBe(
    "Between May 6, 2026, 7:00 AM CDT and May 7, 2026, 7:00 AM CDT",
  );
});

test("a size between two steps takes the colour of the smaller", () => {
  const steps = [1.2, 2.75, 7].map(
    (magnitude) => signalColour({ hazard: "hail", magnitude }).from,
  );
  expect(steps).toEqual([1, 2.5, 3]);
});

test("a swath is whole among the roofs, and loses corners when zoomed out", () => {
  expect(outlineAt(SWATH, 1e-5)).toBe(SWATH.geometry);
  expect(countCorners(outlineAt(SWATH, 0.01))).toBeLessThan(30);
  expect(outlineAt(SWATH, 0.011)).toBe(outlineAt(SWATH, 0.01));
});

test("houses are pinned in a storm's swath and within a mile of its reports, so a wind storm has some", () => {
  const wind = report(36, -97, { hazard: "wind", magnitude: 70 });
  const places = [35, 36.013, 36.016].map((lat) => ({ lat, lng: -97 }));
  const under = (...signals) => places.map(insideTest(groundUnder(signals)));
  expect(under(wind)).toEqual([false, true, false]);
  expect(under(wind, SWATH, report(35, -97))).toEqual([true, true, false]);
  expect(groundUnder([])).toBeNull();
});

test("a part of a band is shared out equally, and a part beside it gives nothing", () => {
  const band = { swaths: [SWATH] };
  const { geometry: part } = swath([ring(35, -97, 0.03)]);
  const third = expect.closeTo(squareMilesOf(part) / 3, 1);
  expect(sharesOf(band, part, 3).map(squareMilesOf)).toEqual([
    third,
    third,
    third,
  ]);
  expect(sharesOf(band, swath([ring(36, -97, 0.03)]).geometry, 3)).toEqual([]);
});
