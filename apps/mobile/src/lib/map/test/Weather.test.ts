import { boundsAround, boundsOf, boxArea } from "@hailstep/geo";
import { range, sumBy } from "es-toolkit";
import { MAX_PIN_MARKERS } from "../Clusters";
import { periodOf } from "../Filters";
import { framed } from "../Viewport";
import { areaShapes, areasAmong, reportSpots } from "../WeatherLayer";

const ROOF = { lat: 35.46756, lng: -97.516428 };
const SIZE = { width: 820, height: 1000 };
const viewOf = (miles) => ({
  ...SIZE,
  bounds: framed(boundsAround(ROOF, miles), SIZE),
});
const signalOf = (id, kind, geometry, more = {}) => ({
  id: String(id),
  kind,
  geometry,
  bounds: boundsOf(geometry),
  hazard: "hail",
  magnitude: 1,
  score: 25,
  status: "preliminary",
  occurredAt: "2026-05-04T22:00:00.000Z",
  day: "2026-05-04",
  timeZone: "America/Chicago",
  ...more,
});
const swath = (id, more) =>
  signalOf(id, "radar", boxArea(boundsAround(ROOF, 3)), more);

test("900 reports leave room for the pins, and each is under one marker", () => {
  const reports = range(900).map((id) => {
    const coordinates = [
      ROOF.lng + ((id % 30) - 15) / 30,
      ROOF.lat + (Math.floor(id / 30) - 15) / 30,
    ];
    return signalOf(id, "report", { type: "Point", coordinates });
  });
  const spots = reportSpots(reports, viewOf(30));
  expect(spots.length + MAX_PIN_MARKERS).toBeLessThan(300);
  expect(sumBy(spots, ({ signals }) => signals.length)).toBe(900);
  expect(spots[0].marker.id).toBe("899");
});

test("streets still show under twenty swaths", () => {
  const shapes = areaShapes(
    range(20).map((id) => swath(id)),
    viewOf(1),
  );
  expect(shapes).toHaveLength(20);
  expect(sumBy(shapes, ({ fillOpacity }) => fillOpacity)).toBeLessThan(0.2);
});

test("a press on nested swaths offers each day's largest size", () => {
  const signals = [
    swath("older", { day: "2026-04-01" }),
    swath("outer"),
    swath("core", { magnitude: 2 }),
  ];
  expect(areasAmong(signals, ["core", "outer", "older"])).toEqual([
    signals[2],
    signals[0],
  ]);
});

test("chosen dates take in both whole days, and reach 365 days back at most", () => {
  const now = new Date(2026, 5, 1, 12);
  expect(periodOf({ from: "2026-05-04", to: "2026-05-04" }, now)).toEqual({
    from: new Date(2026, 4, 4),
    to: new Date(2026, 4, 4, 23, 59, 59, 999),
  });
  expect(periodOf({ from: "2020-01-01", to: "2026-05-04" }, now).from).toEqual(
    new Date(2025, 5, 1),
  );
});
