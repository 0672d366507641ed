import { winRate } from "@hailstep/domain";
import type { Figures } from "@hailstep/domain";
import { t } from "../../i18n";
import { formatCount } from "../Format";

/** A dash where there is nothing to divide by. */
export function formatShare(share: number | null): string {
  return share === null || Number.isNaN(share)
    ? "–"
    : `${Math.round(share * 100)}%`;
}

export function formatDoors(count: number): string {
  return t("reports.doorCount", { count, shown: formatCount(count) });
}

export function summaryOf(figures: Figures): string {
  const count = figures.outcomes.appointment;
  return [
    formatDoors(figures.doors),
    t("reports.appointmentCount", { count, shown: formatCount(count) }),
    t("reports.winRateOf", { rate: formatShare(winRate(figures)) }),
  ].join(" · ");
}
