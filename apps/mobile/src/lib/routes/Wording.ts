import { splitAddress } from "@hailstep/domain";
import type { Stop } from "@hailstep/domain";
import { FEET_PER_MILE } from "@hailstep/geo";
import { compact, countBy, maxBy } from "es-toolkit";
import { t } from "../../i18n";
import { formatAs, formatMiles } from "../Format";

const LONGEST_NAME = 60;

/** Feet to a door that is in sight, and miles to any other. */
export function formatWalk(miles: number): string {
  return miles < 0.1
    ? t("routes.feet", { feet: Math.round((miles * FEET_PER_MILE) / 10) * 10 })
    : formatMiles(miles, 1);
}

/** A route's name with an ending, cut so that both fit. */
export function nameWith(name: string, ending = ""): string {
  const stem = name.endsWith(ending)
    ? name.slice(0, name.length - ending.length)
    : name;
  return stem.slice(0, LONGEST_NAME - ending.length) + ending;
}

/** The commonest street, and the day. */
export function suggestedName(stops: readonly Stop[], now: Date): string {
  const streets = compact(
    stops.map((s) => splitAddress(s.address ?? "").street),
  );
  const counts = countBy(streets, (street) => street);
  const main = maxBy(streets, (street) => counts[street] ?? 0);
  return nameWith(
    main ?? t("routes.route"),
    `, ${formatAs(now, t("routes.dayInName"))}`,
  );
}
