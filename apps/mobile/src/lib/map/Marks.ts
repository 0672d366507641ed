import type { Pin } from "@hailstep/domain";
import { Palettes } from "../../constants";
import type { PinMark } from "./Surface";

/** Imagery is as dark by day as by night, so these serve both themes. */
export const MapColours = {
  /** For lines and outlines. */
  line: Palettes.dark.chalk,
  /** For fills under white text. */
  chalk: Palettes.light.chalk,
  slate: Palettes.light.slate,
  ink: Palettes.light.ink,
  white: Palettes.light.surface,
  position: "#1A73E8",
};

/** The side of the square that a mark's paths are drawn in. */
export const MARK_SIZE = 36;
export const SMALL_MARK_SIZE = 24;

type Drawing = { outline: string; fill: string; symbol: string; ink: string };

/** Each has its own outline and symbol, so none is told by colour alone. */
const MARKS: Record<PinMark, Drawing> = {
  new: {
    outline: "M6 18a12 12 0 1 0 24 0a12 12 0 1 0-24 0z",
    fill: MapColours.white,
    symbol: "M13 18a5 5 0 1 0 10 0a5 5 0 1 0-10 0z",
    ink: MapColours.chalk,
  },
  no_answer: {
    outline: "M8 8h20v20h-20z",
    fill: "#AAB4C7",
    symbol: "M13 18h.01M18 18h.01M23 18h.01",
    ink: MapColours.ink,
  },
  not_interested: {
    outline: "M4 8h28l-14 24z",
    fill: MapColours.slate,
    symbol: "M15 13l6 6M21 13l-6 6",
    ink: MapColours.white,
  },
  interested: {
    outline: "M18 3.5l14.5 14.5l-14.5 14.5l-14.5-14.5z",
    fill: "#3CC8F0",
    symbol: "M18 13v10M13 18h10",
    ink: MapColours.ink,
  },
  appointment: {
    outline: "M18 4l12 10v16h-24v-16z",
    fill: MapColours.chalk,
    symbol: "M12.5 19.5l4 4l7-8",
    ink: MapColours.white,
  },
  customer: {
    outline:
      "M18 3l5 8.6l9.7 2.1l-6.6 7.4l1 9.9l-9.1-4l-9.1 4l1-9.9l-6.6-7.4l9.7-2.1z",
    fill: "#19B36B",
    symbol: "M18 18.5h.01",
    ink: MapColours.white,
  },
  do_not_knock: {
    outline: "M13 5.5h10l7.5 7.5v10l-7.5 7.5h-10l-7.5-7.5v-10z",
    fill: Palettes.light.bad,
    symbol: "M12 18h12",
    ink: MapColours.white,
  },
};

export const PIN_MARKS = Object.keys(MARKS) as PinMark[];

export function markOf(pin: Pick<Pin, "status" | "doNotKnock">): PinMark {
  return pin.doNotKnock ? "do_not_knock" : pin.status;
}

type Stroke = { d: string; fill: string; stroke: string; strokeWidth: number };

function path(
  d: string,
  stroke: string,
  strokeWidth: number,
  fill = "none",
): Stroke {
  return { d, fill, stroke, strokeWidth };
}

const CLOCK = [
  path(
    "M22 7.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0z",
    MapColours.ink,
    1.5,
    MapColours.white,
  ),
  path("M28.5 4v3.5h3", MapColours.ink, 1.5),
];

/** A mark's paths, rimmed dark and light to show on imagery and either theme. */
export function strokesOf(mark: PinMark, hasFollowUp = false): Stroke[] {
  const { outline, fill, symbol, ink } = MARKS[mark];
  return [
    path(outline, MapColours.ink, 4.5),
    path(outline, MapColours.white, 2, fill),
    path(symbol, ink, 3),
    ...(hasFollowUp ? CLOCK : []),
  ];
}
