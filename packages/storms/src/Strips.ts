import {
  boundsOfPoints,
  haversineMiles,
  partsOf,
  toLatLng,
} from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { clamp, groupBy, sortBy } from "es-toolkit";
import type { StormSignal } from "./Signal";

/** The index of a latitude or longitude on a grid of about 7 miles. */
export const squareOf = (degrees: number): number => Math.floor(degrees * 10);

/** One box for each row of that grid that the signals reach. */
export function stripsOf(signals: readonly StormSignal[]): Bounds[] {
  const corners = signals
    .flatMap(({ geometry }) =>
      geometry.type === "Point"
        ? [geometry.coordinates]
        : partsOf(geometry).flat(2),
    )
    .map(toLatLng);
  const rows = Object.values(groupBy(corners, ({ lat }) => squareOf(lat)));
  return sortBy(rows.map(boundsOfPoints), ["south"]);
}

export function stripsTouch(
  strips: readonly Bounds[],
  circle: LatLng & { miles: number },
): boolean {
  return strips.some(({ south, west, north, east }) => {
    const lat = clamp(circle.lat, south, north);
    const lng = clamp(circle.lng, west, east);
    return haversineMiles(circle, { lat, lng }) <= circle.miles;
  });
}
