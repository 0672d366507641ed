import { attempt, memoize } from "es-toolkit";

// Hermes has only part of `Intl`, and takes its zones from the phone. So this
// asks for no offsets, which @date-fns/tz would, and expects unknown zones.

/** A zone under the name that this device has for it, if it has one. */
export function knownZone(timeZone: string): string | null {
  return attempt(
    () =>
      new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone,
  )[1];
}

/** A format for each zone, which is slow to make. An unknown zone gets UTC's. */
export function formatsOf(
  parts: Intl.DateTimeFormatOptions,
): (timeZone: string) => Intl.DateTimeFormat {
  return memoize((zone: string) => {
    const timeZone = knownZone(zone) ?? "UTC";
    return new Intl.DateTimeFormat("en-US", { ...parts, timeZone });
  });
}

const namedHourIn = formatsOf({ hour: "numeric", timeZoneName: "short" });

/** Such as "CDT". */
export function zoneName(time: string | Date, timeZone: string): string {
  return namedHourIn(timeZone).format(new Date(time)).replace(/^.*\s/, "");
}
