import type { PinStatus } from "@hailstep/domain";
import type { Area, Bounds, LatLng } from "@hailstep/geo";

/** A phone's map stutters with more than this. */
export const MAX_MARKERS = 300;

/** What a pin is drawn as. "Do not knock" hides its status. */
export type PinMark = PinStatus | "do_not_knock";

export type PinLook = {
  kind: "pin";
  mark: PinMark;
  hasFollowUp?: boolean;
  isSelected?: boolean;
  /** For a view in which neighbouring roofs nearly touch. */
  isSmall?: boolean;
};

export type LabelLook = {
  kind: "label";
  /** A few characters: a stop's number, a count, a hail size. */
  text: string;
  colour: string;
  /** The text's colour. White by default. */
  ink?: string;
  shape?: "round" | "tab";
  /** A second, smaller line. */
  note?: string;
  /** Its neighbours keep further off as text grows, so it may grow in full. */
  isSpaced?: boolean;
};

export type MarkerLook =
  | PinLook
  | LabelLook
  | { kind: "handle"; isMinor?: boolean; isSelected?: boolean }
  | { kind: "position" };

export type MapMarker = LatLng & {
  id: string;
  /** What a screen reader says. */
  label: string;
  look: MarkerLook;
  zIndex?: number;
  /** On a phone it is held for a moment, and then dragged. */
  draggable?: boolean;
};

/** Colours are `#RRGGBB`, and `width` is the outline's, in points. */
export type Paint = { colour: string; fillOpacity: number; width: number };

/** It is redrawn only when `area` is another object, or its paint differs. */
export type MapShape = Paint & { id: string; area: Area };
export type MapCircle = Paint & LatLng & { id: string; metres: number };
export type MapLine = Omit<Paint, "fillOpacity"> & {
  id: string;
  points: readonly LatLng[];
};

/** A surface draws these, north up, and reports gestures. It decides nothing. */
export type SurfaceProps = {
  label: string;
  /** The surface moves here each time that this is another object. */
  camera: Bounds;
  /** Bottom first. Lines and circles lie over shapes, and markers over all. */
  shapes: readonly MapShape[];
  lines: readonly MapLine[];
  circles: readonly MapCircle[];
  markers: readonly MapMarker[];
  /** Off for a picture within a page that scrolls. */
  movable: boolean;
  /** What is in view, once it first draws and whenever it comes to rest. */
  onBoundsChange(bounds: Bounds): void;
  /** A press on a marker is reported at that marker's own place. */
  onPress(point: LatLng): void;
  onLongPress(point: LatLng): void;
  onDragEnd(markerId: string, point: LatLng): void;
};
