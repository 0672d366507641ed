import { HAIL_SIZES, LEAST_MAGNITUDE } from "@hailstep/storms";
import type { Hazard, StormSignal } from "@hailstep/storms";

/** `ink` is the colour of text on the fill. */
type Step = { from: number; fill: string; ink: string };

const DARK = "#141A24";
const LIGHT = "#FFFFFF";

/**
 * Each scale darkens at every step, so that it reads without telling hues
 * apart, and neither has the greens and browns of imagery.
 */
export const SCALES: Record<Hazard, [Step, ...Step[]]> = {
  hail: [
    { from: HAIL_SIZES[0], fill: "#FFF7AE", ink: DARK },
    { from: HAIL_SIZES[1], fill: "#FFD93D", ink: DARK },
    { from: HAIL_SIZES[2], fill: "#FFA630", ink: DARK },
    { from: HAIL_SIZES[3], fill: "#F8733C", ink: DARK },
    { from: HAIL_SIZES[4], fill: "#D92B58", ink: LIGHT },
    { from: HAIL_SIZES[5], fill: "#A3128F", ink: LIGHT },
    { from: HAIL_SIZES[6], fill: "#5B0A91", ink: LIGHT },
  ],
  wind: [
    { from: LEAST_MAGNITUDE.wind, fill: "#B8ECFF", ink: DARK },
    { from: 70, fill: "#4DBDF0", ink: DARK },
    { from: 85, fill: "#0B6BBF", ink: LIGHT },
  ],
};

export type Strength = Pick<StormSignal, "hazard" | "magnitude">;

export function signalColour({ hazard, magnitude }: Strength): Step {
  const scale = SCALES[hazard];
  return scale.filter(({ from }) => magnitude >= from).pop() ?? scale[0];
}
