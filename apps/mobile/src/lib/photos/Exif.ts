import type { NewPhoto } from "@hailstep/domain";
import { latLngSchema } from "@hailstep/geo";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

type Exif = Record<string, unknown>;
export type Origin = Pick<NewPhoto, "takenAt" | "isDated" | "lat" | "lng">;

/** Without an offset, which Android leaves out, it is read as the phone's time. */
function timeOf({ DateTimeOriginal, OffsetTimeOriginal }: Exif): Date | null {
  const local = String(DateTimeOriginal).replace(/^(\d+):(\d+):/, "$1-$2-");
  const offset = /^[+-]\d\d:\d\d$/.exec(String(OffsetTimeOriginal)) ?? "";
  const time = parseISO(`${local}${offset}`);
  return isValid(time) ? time : null;
}

/** Android gives signed degrees, and iOS leaves the sign to the reference. */
function signed(degrees: unknown, reference: unknown): number {
  const isNegative = reference === "S" || reference === "W";
  return isNegative ? -Math.abs(Number(degrees)) : Number(degrees);
}

/** When and where a library picture says that it was taken. */
export function originOf(exif: Exif, now: Date): Origin {
  const time = timeOf(exif);
  const { data: place } = latLngSchema.safeParse({
    lat: signed(exif.GPSLatitude, exif.GPSLatitudeRef),
    lng: signed(exif.GPSLongitude, exif.GPSLongitudeRef),
  });
  // Android withholds a place by giving zeros.
  const isPlaced = place && (place.lat !== 0 || place.lng !== 0);
  return {
    takenAt: (time ?? now).toISOString(),
    isDated: time !== null,
    ...(isPlaced ? place : { lat: null, lng: null }),
  };
}
