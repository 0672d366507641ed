import {
  joinAddress,
  localTime,
  splitAddress,
  zoneName,
} from "@hailstep/domain";
import type { Door } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";
import { currentLanguage, t } from "../i18n";

type Time = string | number | Date;

// Hailstep's teams work in the US, where both languages write numbers alike.
const WHOLE = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });
const DOLLARS = new Intl.NumberFormat("en-US", {
  style: "currency",
  currency: "USD",
});

/** Spanish as written in the US, with its 12-hour clock. */
const ES_US: Locale = {
  ...es,
  formatLong: { ...es.formatLong, time: enUS.formatLong.time },
};

function dateLocale(): Locale {
  return { en: enUS, es: ES_US }[currentLanguage()];
}

/** A date-fns pattern: on the phone's clock or, given a zone, of the day there. */
export function formatAs(time: Time, pattern: string, zone?: string): string {
  const shown = zone ? parseISO(localTime(new Date(time), zone).day) : time;
  return format(shown, pattern, { locale: dateLocale() });
}

/** The day of a time, as `yyyy-MM-dd`. */
export function localDay(time: Time, zone?: string): string {
  return formatAs(time, "yyyy-MM-dd", zone);
}

/** A calendar day, which is the same in every time zone. */
export function formatDay(day: string, pattern = "PP"): string {
  return formatAs(parseISO(day), pattern);
}

export function formatDate(time: Time, zone?: string): string {
  return formatAs(time, "PP", zone);
}

export function formatTime(time: Time, zone?: string): string {
  if (!zone) return formatAs(time, "p");
  const { hour, minute } = localTime(new Date(time), zone);
  // On a day on which the phone's own clock skips no hour.
  const clock = formatTime(new Date(2000, 0, 1, hour, minute));
  return `${clock} ${zoneName(new Date(time), zone)}`;
}

/** With its weekday. */
export function formatMeeting(time: Time): string {
  return formatAs(time, "EEE, PP, p");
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

/** Ten bare digits as a US number, and anything else as it was typed. */
export function formatPhone(typed = ""): string {
  return typed.replace(/^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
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

/** A door as someone on its street would name it: with no town. */
export function shortDoor(door: Door): string {
  if (!door.address) return formatCoordinate(door);
  const parts = splitAddress(door.address);
  return (
    joinAddress({ ...parts, city: "", state: "", zip: "" }) || door.address
  );
}
