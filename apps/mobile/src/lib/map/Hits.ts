import { contains } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { sortBy } from "es-toolkit";
import { TOUCH_SIZE } from "../../constants";
import type { MapMarker, MapShape } from "./Surface";
import { pointsBetween } from "./Viewport";
import type { Viewport } from "./Viewport";

/** A speck that keeps its size at any zoom, and costs less than a marker. */
export type MapDot = LatLng & { id: string; colour: string };

/** What lies under a finger: the nearest first, and the topmost shape first. */
export type MapHit = {
  point: LatLng;
  markerIds: string[];
  dotIds: string[];
  shapeIds: string[];
};

type Drawn = {
  markers: readonly MapMarker[];
  dots: readonly MapDot[];
  shapes: readonly MapShape[];
};

export function hitAt(viewport: Viewport, point: LatLng, drawn: Drawn): MapHit {
  function near(items: readonly (LatLng & { id: string })[]): string[] {
    const reached = items
      .map((item) => ({ item, gap: pointsBetween(viewport, point, item) }))
      .filter(({ gap }) => gap <= TOUCH_SIZE / 2);
    return sortBy(reached, ["gap"]).map(({ item }) => item.id);
  }
  return {
    point,
    markerIds: near(drawn.markers),
    dotIds: near(drawn.dots),
    shapeIds: drawn.shapes
      .filter(({ area }) => contains(area, point))
      .map(({ id }) => id)
      .reverse(),
  };
}
