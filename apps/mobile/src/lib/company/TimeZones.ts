import { t } from "../../i18n";

const NAMES = {
  "America/New_York": "New_York",
  "America/Chicago": "Chicago",
  "America/Denver": "Denver",
  "America/Phoenix": "Phoenix",
  "America/Los_Angeles": "Los_Angeles",
  "America/Anchorage": "Anchorage",
  "Pacific/Honolulu": "Honolulu",
  "America/Puerto_Rico": "Puerto_Rico",
} as const;

/** Those of the country that the weather records cover. */
export const TIME_ZONES = Object.keys(NAMES);

export function formatTimeZone(zone: string): string {
  return zone in NAMES
    ? t(`company.timeZone.names.${NAMES[zone as keyof typeof NAMES]}`)
    : zone.replace(/_/g, " ");
}
