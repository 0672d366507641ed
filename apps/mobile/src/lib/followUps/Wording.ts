import { quickDates } from "@hailstep/domain";
import { addDays } from "date-fns/addDays";
import { isSameDay } from "date-fns/isSameDay";
import { t } from "../../i18n";
import { formatMeeting, formatTime } from "../Format";

export function quickDateOptions(
  now: Date,
): { value: string; label: string }[] {
  return quickDates(now).map(({ name, at }) => ({
    value: at,
    label: t(`followUps.quick.${name}`),
  }));
}

/** The time alone on today's date, and with its day on any other. */
export function formatDue(at: string, now: Date): string {
  if (isSameDay(at, now)) return formatTime(at);
  return isSameDay(at, addDays(now, 1))
    ? `${t("followUps.quick.tomorrow")}, ${formatTime(at)}`
    : formatMeeting(at);
}
