import type { LatLng } from "@hailstep/geo";

const DECIMAL = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i;
const THOUSANDS = /^\d{1,3}(?:(?:,\d{3}){2,}|,\d{3}(?=\.))(?:\.\d+)?$/;
const DEGREES =
  /^(\d+(?:\.\d+)?)(?:[°d ]+(?:(\d+(?:\.\d+)?)(?:['′ ]+(?:(\d+(?:\.\d+)?)["′' ]*)?)?)?)?$/;
const ANGLE = String.raw`[+−-]?\d{1,3}(?:\.\d+°?|°[\d.'′"″ ]*?) ?`;
const PAIR = new RegExp(
  String.raw`(?:^|[(@=:/])(${ANGLE}[NS]?)[,; ]+(${ANGLE}[EW]?)(?:$|[),&?/])`,
  "i",
);

/** Degrees as people and spreadsheets write them, or NaN. */
export function parseDegrees(written: string): number {
  if (DECIMAL.test(written)) return Number(written);
  const text = written.normalize("NFKC").replace(/[−–]/g, "-").trim();
  const isNegative = /^\(.*\)$|^[-SW]|[-SW]$/i.test(text);
  const bare = text.replace(/^[-+( NSEW]+|[-) NSEW]+$/gi, "");
  const [, degrees, minutes = 0, seconds = 0] =
    DEGREES.exec(bare.replace(/,/g, THOUSANDS.test(bare) ? "" : ".")) ?? [];
  if (Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return isNegative ? -size : size;
}

/** A latitude and then a longitude, alone or in a link from a maps app. */
export function parseCoordinates(written: string): LatLng | undefined {
  const [, lat, lng] = PAIR.exec(written.trim().replace(/%2C/gi, ",")) ?? [];
  return lat && lng
    ? { lat: parseDegrees(lat), lng: parseDegrees(lng) }
    : undefined;
}
