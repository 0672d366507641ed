import { winRate } from "@hailstep/domain";
import type { Figures } from "@hailstep/domain";
import { parseISO } from "date-fns/parseISO";
import { t } from "../../i18n";
import { formatAs, formatCount } from "../Format";

/** A dash where there is nothing to divide by. */
export function formatShare(share: number | null): string {
  return share === null || Number.isNaN(share)
    ? "–"
    : `${Math.round(share * 100)}%`;
}

/** A calendar day, which is the same in every time zone. */
export function formatDay(day: string, pattern = "PP"): string {
  return formatAs(parseISO(day), pattern);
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
