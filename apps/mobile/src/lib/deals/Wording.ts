import type { Deal, DealDetails } from "@hailstep/domain";
import { t } from "../../i18n";
import {
  formatDate,
  formatDay,
  formatDollars,
  formatDoor,
  formatMeeting,
  formatPhone,
} from "../Format";

export type DetailName = keyof DealDetails;

export function dealName(deal: Deal): string {
  return deal.contactName || formatDoor(deal.door);
}

const WORDS: {
  [Name in DetailName]?: (value: NonNullable<DealDetails[Name]>) => string;
} = {
  contactPhone: formatPhone,
  value: formatDollars,
  appointmentAt: formatMeeting,
  adjusterAt: formatMeeting,
  dateOfLoss: (day) => formatDay(day),
  roofType: (type) => t(`deals.roof_${type}`),
  roofAge: (count) => t("deals.deal.years", { count }),
  lostReason: (reason) => t(`deals.lost_${reason}`),
};

/** Empty where it has not been filled in. */
export function wordDetail<Name extends DetailName>(
  details: Partial<DealDetails>,
  name: Name,
): string {
  const value = details[name];
  if (value === undefined || value === null) return "";
  return WORDS[name]?.(value) ?? String(value);
}

/** The one fact that matters most in a deal's present stage. */
export function dealNews(deal: Deal): string {
  const { stage, closedAt, adjusterAt } = deal;
  if (closedAt) return wordDetail(deal, "lostReason") || formatDate(closedAt);
  if (stage === "appointment") return wordDetail(deal, "appointmentAt");
  return adjusterAt
    ? t("deals.deal.adjuster", { time: formatMeeting(adjusterAt) })
    : deal.insurer;
}
