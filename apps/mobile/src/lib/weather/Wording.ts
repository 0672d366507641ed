import { zoneName } from "@hailstep/domain";
import { largestHail } from "@hailstep/storms";
import type { Signal, Storm } from "@hailstep/storms";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import {
  formatAs,
  formatCount,
  formatDate,
  formatDateTime,
  formatMiles,
  formatTime,
} from "../Format";
import type { Strength } from "./Colours";

function figureOf({ hazard, magnitude }: Strength): string {
  return magnitude.toFixed(hazard === "hail" ? 2 : 0);
}

/** Such as "1.75 in". */
export function formatMagnitude(strength: Strength): string {
  return t(`weather.unit.${strength.hazard}`, { size: figureOf(strength) });
}

/** The few characters on a marker. */
export function signalMark({ hazard, magnitude }: Strength): string {
  return hazard === "hail" ? `${magnitude}″` : String(magnitude);
}

/** Such as "1.75 in hail". */
export function signalTitle(strength: Strength): string {
  const size = formatMagnitude(strength);
  return t(`weather.title.${strength.hazard}`, { size });
}

/** The local date where it fell. */
export function localDate(event: {
  occurredAt: string;
  timeZone: string;
}): string {
  return formatDate(event.occurredAt, event.timeZone);
}

/** The local time with its zone, or the window where no time is known. */
export function signalWhen(signal: Signal): string {
  const { occurredAt, endedAt, timeZone } = signal;
  const from = formatDateTime(occurredAt, timeZone);
  if (!endedAt || endedAt === occurredAt) return from;
  const isOneDay = formatDate(endedAt, timeZone) === localDate(signal);
  const to = (isOneDay ? formatTime : formatDateTime)(endedAt, timeZone);
  return t("weather.window", { from, to });
}

/** Its kind and status, and whether it has left the map or is a sample. */
export function signalLabels(signal: Signal): string[] {
  return compact([
    t(`weather.kind.${signal.kind}`),
    t(`weather.status.${signal.status}`),
    signal.retired && t(`weather.retired.${signal.retired}`),
    signal.isSample && t("weather.sample"),
  ]);
}

export function signalDistance({ geometry }: Signal, miles: number): string {
  const isInside = miles === 0 && geometry.type !== "Point";
  return t(isInside ? "weather.inside" : "weather.away", {
    miles: formatMiles(miles),
  });
}

/** Hail where there was any, and otherwise wind. */
export function strengthOf(
  hailInches: number | null,
  windMph: number | null,
): Strength {
  return hailInches
    ? { hazard: "hail", magnitude: hailInches }
    : { hazard: "wind", magnitude: windMph ?? 0 };
}

export function stormStrength(storm: Storm): Strength {
  return strengthOf(largestHail(storm), storm.windMph);
}

/** Such as "Hail up to 2.00 in". */
export function upTo(strength: Strength): string {
  return t(`weather.upTo.${strength.hazard}`, {
    size: formatMagnitude(strength),
  });
}

/** The local date, with the zone that it is reckoned in. */
export function stormDate(storm: Storm): string {
  const zone = zoneName(storm.occurredAt, storm.timeZone);
  return `${localDate(storm)} ${zone}`;
}

export function formatArea(squareMiles: number): string {
  const area =
    squareMiles < 10 ? squareMiles.toFixed(1) : formatCount(squareMiles);
  return t("weather.squareMiles", { area });
}

/** A name for a route or a territory, such as "Moore, May 6". */
export function workName({
  place,
  occurredAt,
  timeZone,
}: Signal | Storm): string {
  const town = place?.split(",")[0]?.slice(0, 40) ?? t("weather.storm.title");
  return `${town}, ${formatAs(occurredAt, t("weather.dayPattern"), timeZone)}`;
}

export function placeOf({ place }: { place: string | null }): string {
  return place ?? t("weather.noTown");
}
