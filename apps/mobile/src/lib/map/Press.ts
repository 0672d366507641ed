import { doorOf, housePinId } from "@hailstep/domain";
import type { House, Pin, Stop } from "@hailstep/domain";
import { boundsOfPoints, centreOf } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import type { MapDot, MapHit } from "./Hits";
import type { PinSpot } from "./PinMarkers";
import { framed, isAtRoofs, pointsBetween } from "./Viewport";
import type { Viewport } from "./Viewport";
import { areasAmong } from "./WeatherLayer";
import type { ReportSpot } from "./WeatherLayer";

/** The most rows that a sheet offers to choose among. */
export const MAX_CHOICES = 20;
/** Marks this near, in points, cannot be told apart by a thumb. */
const OVERLAP = 12;
const LEAST_ZOOM = 1.2;

type Layers = {
  pins: { spots: readonly PinSpot[]; pinsIn(box: Bounds): Pin[] };
  weather: { spots: readonly ReportSpot[]; signals: readonly Signal[] };
  houses: readonly (MapDot & House)[];
  stops: readonly Stop[];
};

type Meaning = {
  show?: Bounds;
  pins?: Pin[];
  /** A door to log, under the id that its pin has or will have. */
  door?: Stop;
  signals?: Signal[];
};

function isNearer(box: Bounds, viewport: Viewport): boolean {
  const across = ({ west, east }: Bounds): number => east - west;
  return across(viewport.bounds) / across(framed(box, viewport)) >= LEAST_ZOOM;
}

/** What a press asks for. A marker comes before a dot, and that before an area. */
export function meaningOf(
  { markerIds: [markerId], dotIds: [dotId], shapeIds }: MapHit,
  { pins, weather, houses, stops }: Layers,
  viewport: Viewport,
): Meaning {
  const spot = pins.spots.find(({ marker }) => marker.id === markerId);
  if (spot?.pin) {
    const under = pins.spots.filter(
      ({ marker }) => pointsBetween(viewport, spot.marker, marker) < OVERLAP,
    );
    return { pins: under.flatMap(({ pin }) => pin ?? []) };
  }
  if (spot) {
    const held = isNearer(spot.bounds, viewport)
      ? null
      : pins.pinsIn(spot.bounds);
    if (!held) return { show: spot.bounds };
    // A total has no pins to offer until the map is near enough to load them.
    return held.length > 0
      ? { pins: held }
      : { show: boundsOfPoints([spot.marker]) };
  }

  const signals = weather.spots.find(
    ({ marker }) => marker.id === markerId,
  )?.signals;
  if (signals) {
    const show = boundsOfPoints(signals.map(({ bounds }) => centreOf(bounds)));
    return signals.length > MAX_CHOICES && isNearer(show, viewport)
      ? { show }
      : { signals };
  }
  const house = houses.find(({ id }) => id === dotId);
  if (house) return { door: { ...doorOf(house), id: housePinId(house) } };
  const stop = stops.find(({ id }) => id === dotId);
  if (stop) {
    return isAtRoofs(viewport)
      ? { door: stop }
      : { show: boundsOfPoints([stop]) };
  }
  // Among the roofs no area is filled, and a press on none is a slip of the thumb.
  const areaIds = isAtRoofs(viewport) ? [] : shapeIds;
  return { signals: areasAmong(weather.signals, areaIds) };
}
