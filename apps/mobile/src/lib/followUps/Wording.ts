import { quickDates } from "@hailstep/domain";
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
  return isSameDay(at, now) ? formatTime(at) : formatMeeting(at);
}
