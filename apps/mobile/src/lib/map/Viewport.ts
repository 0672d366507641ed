import {
  METRES_PER_MILE,
  MILES_PER_DEGREE,
  RADIANS,
  boundsOfPoints,
  centreOf,
} from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { clamp } from "es-toolkit";

export type XY = { x: number; y: number };
/** `covered` is how much of the top lies under controls. */
export type Size = { width: number; height: number; covered?: number };
/** What a map shows, and its size in points. */
export type Viewport = Size & { bounds: Bounds };

export const UNITED_STATES: Bounds = {
  south: 25,
  west: -124,
  north: 49,
  east: -68,
};

const LAST_LATITUDE = 85;
const MARGIN = 40;
/** A few houses across, as a share of the world's width. */
const NARROWEST = 2 ** -18;

/** Web Mercator, from 0 to 1 east and south. */
export function toWorld({ lat, lng }: LatLng): XY {
  const sine = Math.sin(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

function fromWorld({ x, y }: XY): LatLng {
  const lat = Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS;
  return { lat, lng: clamp((x - 0.5) * 360, -180, 180) };
}

function worldCorners({ south, west, north, east }: Bounds): [XY, XY] {
  return [
    toWorld({ lat: north, lng: west }),
    toWorld({ lat: south, lng: east }),
  ];
}

/** The width of the whole world at this zoom, in points. */
export function worldWidth({ bounds, width }: Viewport): number {
  return (width * 360) / (bounds.east - bounds.west);
}

/** From the middle, which stays put when a map is resized and reports nothing. */
export function placeAt(viewport: Viewport, { x, y }: XY): LatLng {
  const [from, to] = worldCorners(viewport.bounds);
  const scale = worldWidth(viewport);
  return fromWorld({
    x: (from.x + to.x) / 2 + (x - viewport.width / 2) / scale,
    y: (from.y + to.y) / 2 + (y - viewport.height / 2) / scale,
  });
}

export function pointsBetween(view: Viewport, a: LatLng, b: LatLng): number {
  const from = toWorld(a);
  const to = toWorld(b);
  return Math.hypot(to.x - from.x, to.y - from.y) * worldWidth(view);
}

export function metresPerPoint({ bounds, width }: Viewport): number {
  const degrees = (bounds.east - bounds.west) / width;
  const shrink = Math.cos(centreOf(bounds).lat * RADIANS);
  return degrees * shrink * MILES_PER_DEGREE * METRES_PER_MILE;
}

/** Whether the view is near enough to tell one house from the next. */
export function isAtRoofs(viewport: Viewport): boolean {
  return metresPerPoint(viewport) <= 1.5;
}

/** Whether a phone shows more than about three miles across. */
export function isFarOut(viewport: Viewport): boolean {
  return metresPerPoint(viewport) > 12;
}

/** What a map shows once it holds a box in its middle, clear of its controls. */
export function framed(box: Bounds, size: Size): Bounds {
  const { width, height, covered = 0 } = size;
  const [from, to] = worldCorners(box);
  const within = (side: number): number =>
    Math.max(side / 2, side - 2 * MARGIN);
  const perPoint = Math.max(
    (to.x - from.x) / within(width),
    (to.y - from.y) / within(Math.max(height / 2, height - 2 * covered)),
    NARROWEST / width,
  );
  return boundsOfPoints(
    [-1, 1].map((side) =>
      fromWorld({
        x: (from.x + to.x + side * width * perPoint) / 2,
        y: (from.y + to.y + side * height * perPoint) / 2,
      }),
    ),
  );
}
