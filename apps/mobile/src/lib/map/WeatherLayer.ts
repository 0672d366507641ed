import { centreOf, contains } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import { uniqBy } from "es-toolkit";
import { reportMarkers, signalShapes } from "../weather";
import { MAX_PIN_MARKERS, gather, sideFor } from "./Clusters";
import { MAX_MARKERS } from "./Surface";
import type { MapMarker, MapShape } from "./Surface";
import { isAtRoofs, isFarOut } from "./Viewport";
import type { Viewport } from "./Viewport";

/** What the pins and the phone's position leave. */
const MAX_REPORT_MARKERS = MAX_MARKERS - MAX_PIN_MARKERS - 1;
const GAP = 44;
/** How much one swath hides from afar, and all together from nearer. */
const OPACITY_OF_EACH = 0.3;
const OPACITY_OF_ALL = 0.12;

/** A marker, and the reports that it stands for, strongest first. */
export type ReportSpot = { marker: MapMarker; signals: Signal[] };

/** Where reports crowd, the strongest is drawn and counts the others. */
export function reportSpots(
  weakestFirst: readonly Signal[],
  viewport: Viewport,
  textGrowth = 1,
): ReportSpot[] {
  const gap = GAP * textGrowth;
  const reports = weakestFirst
    .filter(({ geometry }) => geometry.type === "Point")
    .map((signal) => ({ ...centreOf(signal.bounds), signal }))
    .reverse();
  let heaps = gather(reports, viewport, gap);
  if (heaps.length > MAX_REPORT_MARKERS) {
    heaps = gather(
      reports,
      viewport,
      sideFor(MAX_REPORT_MARKERS, viewport, gap),
    );
  }
  return heaps.flatMap((heap) =>
    reportMarkers([heap[0].signal]).map((marker) => {
      const note = heap.length > 1 ? `+${heap.length - 1}` : "";
      const look = { ...marker.look, note, isSpaced: true };
      return {
        marker: {
          ...marker,
          label: `${marker.label} ${note}`.trim(),
          look,
          zIndex: 1,
        },
        signals: heap.map(({ signal }) => signal),
      };
    }),
  );
}

/** A year of swaths lie over one another, and streets and roofs must show. */
function mostOpacity(shapes: readonly MapShape[], viewport: Viewport): number {
  if (isFarOut(viewport)) return OPACITY_OF_EACH;
  if (isAtRoofs(viewport)) return 0;
  const centre = centreOf(viewport.bounds);
  const over = shapes.filter(({ area }) => contains(area, centre));
  return OPACITY_OF_ALL / Math.max(1, over.length);
}

export function areaShapes(
  signals: readonly Signal[],
  viewport: Viewport,
): MapShape[] {
  const { bounds, width } = viewport;
  const shapes = signalShapes(signals, (bounds.east - bounds.west) / width);
  const most = mostOpacity(shapes, viewport);
  return shapes.map((shape) => ({
    ...shape,
    fillOpacity: Math.min(shape.fillOpacity, most),
  }));
}

/** The areas with these ids, top first. Of a day's swath, only its largest size. */
export function areasAmong(
  weakestFirst: readonly Signal[],
  ids: readonly string[],
): Signal[] {
  const pressed = weakestFirst.filter(({ id }) => ids.includes(id)).reverse();
  return uniqBy(pressed, ({ kind, day, id }) => (kind === "radar" ? day : id));
}
