import type { Pin } from "@hailstep/domain";
import type { Bounds } from "@hailstep/geo";
import type { PinSpot } from "./PinMarkers";
import { framed, pointsBetween } from "./Viewport";
import type { Viewport } from "./Viewport";

/** Marks this near, in points, cannot be told apart by a thumb. */
const OVERLAP = 14;
const LEAST_ZOOM = 1.2;

type Layer = { spots: readonly PinSpot[]; pinsIn(box: Bounds): Pin[] };

/** What a press on a marker means: a nearer view, or the pins that lie there. */
export function meaningOf(
  spot: PinSpot,
  { spots, pinsIn }: Layer,
  viewport: Viewport,
): { show: Bounds } | { pins: Pin[] } {
  if (spot.pin) {
    const under = spots.filter(
      ({ marker }) => pointsBetween(viewport, spot.marker, marker) < OVERLAP,
    );
    return { pins: under.flatMap(({ pin }) => pin ?? []) };
  }
  const across = ({ west, east }: Bounds): number => east - west;
  const zoom = across(viewport.bounds) / across(framed(spot.bounds, viewport));
  return zoom < LEAST_ZOOM
    ? { pins: pinsIn(spot.bounds) }
    : { show: spot.bounds };
}
