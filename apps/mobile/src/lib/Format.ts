import { TZDate, tzName } from "@date-fns/tz";
import type { LatLng } from "@hailstep/geo";
import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { currentLanguage, t } from "../i18n";

type Time = string | number | Date;

// Hailstep's teams work in the US, where both languages write numbers alike.
const WHOLE = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });
const DOLLARS = new Intl.NumberFormat("en-US", {
  style: "currency",
  currency: "USD",
});

export function dateLocale(): Locale {
  return { en: enUS, es }[currentLanguage()];
}

/** A date-fns pattern, in the phone's time zone unless one is given. */
export function formatAs(time: Time, pattern: string, zone?: string): string {
  const date = new Date(time);
  return format(zone ? new TZDate(date, zone) : date, pattern, {
    locale: dateLocale(),
  });
}

export function formatDate(time: Time, zone?: string): string {
  return formatAs(time, "PP", zone);
}

export function formatTime(time: Time, zone?: string): string {
  const clock = formatAs(time, "p", zone);
  return zone ? `${clock} ${tzName(zone, new Date(time), "short")}` : clock;
}

export function formatDateTime(time: Time, zone?: string): string {
  return `${formatDate(time, zone)}, ${formatTime(time, zone)}`;
}

/** Such as "3 hours ago" or "in 2 days". */
export function formatFromNow(time: Time, now: Date): string {
  return Math.abs(new Date(time).getTime() - now.getTime()) < 60_000
    ? t("common.justNow")
    : formatDistanceStrict(time, now, {
        addSuffix: true,
        locale: dateLocale(),
      });
}

export function formatCount(count: number): string {
  return WHOLE.format(count);
}

export function formatDollars(dollars: number): string {
  return DOLLARS.format(dollars).replace(/\.00$/, "");
}

export function formatMiles(miles: number, decimals = 2): string {
  return `${miles.toFixed(decimals)} mi`;
}

export function formatBytes(bytes: number): string {
  return bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)} kB`
    : `${(bytes / 1e6).toFixed(1)} MB`;
}

export function formatCoordinate({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** A door's address, or its coordinate where it has none. */
export function formatDoor(door: LatLng & { address: string | null }): string {
  return door.address ?? formatCoordinate(door);
}
