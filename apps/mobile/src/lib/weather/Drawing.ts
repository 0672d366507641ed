import { coarsened, toLatLng } from "@hailstep/geo";
import type { Area, Bounds } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import { orderBy, sortBy } from "es-toolkit";
import type { MapMarker, MapShape } from "../map/Surface";
import { signalColour } from "./Colours";
import { localDate, signalLabels, signalMark, signalTitle } from "./Wording";

/** At fewer degrees than this to a point, a radar cell's corners show. */
const FINEST_TOLERANCE = 2 ** -10;

const outlines = new WeakMap<Area, Map<number, Area | null>>();

/**
 * A signal's area without the corners that would not show, the same object at
 * each scale. Null for a point, and for an area too small to see.
 */
export function outlineAt(
  { geometry }: Signal,
  degreesPerPoint: number,
): Area | null {
  if (geometry.type === "Point") return null;
  const tolerance = 2 ** Math.floor(Math.log2(degreesPerPoint));
  if (tolerance < FINEST_TOLERANCE) return geometry;
  const byScale = outlines.get(geometry) ?? new Map<number, Area | null>();
  if (!byScale.has(tolerance)) {
    outlines.set(
      geometry,
      byScale.set(tolerance, coarsened(geometry, tolerance)),
    );
  }
  return byScale.get(tolerance) ?? null;
}

/** Warnings at the bottom, and each larger size over the smaller. */
export function inDrawingOrder(signals: readonly Signal[]): Signal[] {
  return sortBy(signals, [
    ({ kind }) => Number(kind !== "warning"),
    "score",
    "magnitude",
  ]);
}

/** Hail before wind, and the strongest of each first. */
export function reportsAmong(signals: readonly Signal[]): Signal[] {
  return orderBy(
    signals.filter(({ kind }) => kind === "report"),
    ["hazard", "magnitude"],
    ["asc", "desc"],
  );
}

/** A swath is filled. A warning, which only forecasts, is an empty outline. */
export function signalShapes(
  signals: readonly Signal[],
  degreesPerPoint: number,
): MapShape[] {
  return inDrawingOrder(signals).flatMap((signal) => {
    const area = outlineAt(signal, degreesPerPoint);
    const paint =
      signal.kind === "warning"
        ? { fillOpacity: 0, width: 3 }
        : { fillOpacity: 0.45, width: 1.5 };
    return area
      ? { ...paint, id: signal.id, area, colour: signalColour(signal).fill }
      : [];
  });
}

/** The shapes for a map of about a phone's width that shows this box. */
export function shapesFitting(
  signals: readonly Signal[],
  box: Bounds,
): MapShape[] {
  return signalShapes(signals, (box.east - box.west) / 1000);
}

export function reportMarkers(signals: readonly Signal[]): MapMarker[] {
  return signals.flatMap((signal): MapMarker[] => {
    if (signal.geometry.type !== "Point") return [];
    const { fill: colour, ink } = signalColour(signal);
    return [
      {
        ...toLatLng(signal.geometry.coordinates),
        id: signal.id,
        label: [
          signalTitle(signal),
          localDate(signal),
          ...signalLabels(signal),
        ].join(", "),
        look: {
          kind: "label",
          shape: "tab",
          text: signalMark(signal),
          colour,
          ink,
        },
        zIndex: signal.score,
      },
    ];
  });
}
