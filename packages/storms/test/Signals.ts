import { boundsOf } from "@hailstep/geo";
import { scoreOf } from "../src";

let count = 0;

function signal(geometry, more) {
  const made = {
    id: `signal${count++}`,
    hazard: "hail",
    magnitude: 1,
    status: "preliminary",
    day: "2026-05-06",
    occurredAt: "2026-05-06T23:00:00.000Z",
    place: "Moore, OK",
    timeZone: "America/Chicago",
    retired: null,
    replacedBy: null,
    stormId: null,
    geometry,
    bounds: boundsOf(geometry),
    ...more,
  };
  return { ...made, score: scoreOf(made).total };
}

export const report = (lat, lng, more = {}) =>
  signal(
    { type: "Point", coordinates: [lng, lat] },
    { kind: "report", ...more },
  );

/** A wavy ring of about this radius in degrees. */
export function ring(lat, lng, radius) {
  return Array.from({ length: 121 }, (_, step) => {
    const turn = ((step % 120) * Math.PI) / 60;
    const reach = radius * (1 + 0.3 * Math.sin(5 * turn));
    return [lng + reach * Math.cos(turn), lat + reach * Math.sin(turn)];
  });
}

export const swath = (coordinates, more = {}) =>
  signal({ type: "Polygon", coordinates }, { kind: "radar", ...more });
