import { MIN_STOPS } from "@hailstep/domain";

export type FirstStep =
  | "zoom"
  | "route"
  | "pinHouses"
  | "second"
  | "tapHouse"
  | "storm"
  | "territory"
  | "knock"
  | "wait";

/** Who is looking at the map, and how many of each thing they have in view. */
type Outlook = {
  isAdmin: boolean;
  hasTerritory: boolean;
  /** Whether the pins are too many to be shown but as totals. */
  isTotals: boolean;
  pins: number;
  houses: number;
  territories: number;
};

/** What brings someone who has yet to knock nearer to a first route. */
export function firstStepOf(outlook: Outlook): FirstStep {
  const { isAdmin, pins, houses } = outlook;
  if (outlook.isTotals) return "zoom";
  if (pins >= MIN_STOPS) return "route";
  if (houses > 0) return isAdmin ? "pinHouses" : "tapHouse";
  if (pins > 0) return "second";
  if (isAdmin) return "storm";
  if (!outlook.hasTerritory) return "wait";
  return outlook.territories > 0 ? "knock" : "territory";
}
