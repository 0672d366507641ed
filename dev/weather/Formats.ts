import type { LatLng, Ring } from "@hailstep/geo";
import type { Hazard } from "@hailstep/storms";
import { millisecondsInHour } from "date-fns/constants";
import { gzipSync } from "node:zlib";

/** Hail in inches, wind in miles an hour. */
export type Report = LatLng & { hazard: Hazard; magnitude: number; at: string };

const clockOf = (time: string): string => time.slice(11, 16).replace(":", "");

/** A day's reports, as the Storm Prediction Center writes them. */
export function spcText(reports: readonly Report[]): string {
  const section = (name: string, hazard?: Hazard): string[] => [
    `Time,${name},Location,County,State,Lat,Lon,Comments`,
    ...reports
      .filter((report) => report.hazard === hazard)
      .map(({ at, magnitude, lat, lng }) => {
        const size = Math.round(magnitude * (hazard === "hail" ? 100 : 1));
        return `${clockOf(at)},${size},Sample,Sample,OK,${lat},${lng},Sample report. (OUN)`;
      }),
  ];
  const lines = [
    ...section("F_Scale"),
    ...section("Speed", "wind"),
    ...section("Size", "hail"),
  ];
  return `${lines.join("\n")}\n`;
}

export function stormEventsName(year: number, issuedOn: string): string {
  const stamp = issuedOn.replaceAll("-", "");
  return `StormEvents_details-ftp_v1.0_d${year}_c${stamp}.csv.gz`;
}

/** Central Standard Time, which Storm Events keeps all year. */
export function standardTimeOf({ at }: Report): string {
  return new Date(Date.parse(at) - 6 * millisecondsInHour).toISOString();
}

/** The columns of a Storm Events details file that are read. */
export function stormEventsFile(
  events: readonly (Report & { id: number })[],
): Buffer {
  const rows = events.map((event) => {
    const local = standardTimeOf(event);
    const isHail = event.hazard === "hail";
    return [
      local.slice(0, 7).replace("-", ""),
      Number(local.slice(8, 10)),
      Number(clockOf(local)),
      event.id,
      isHail ? '"Hail"' : '"Thunderstorm Wind"',
      '"CST-6"',
      isHail ? event.magnitude : Math.round(event.magnitude / 1.15078),
      isHail ? "" : '"MG"',
      event.lat,
      event.lng,
      '"A sample, not a real event."',
    ].join(",");
  });
  const header =
    "BEGIN_YEARMONTH,BEGIN_DAY,BEGIN_TIME,EVENT_ID,EVENT_TYPE,CZ_TIMEZONE,MAGNITUDE,MAGNITUDE_TYPE,BEGIN_LAT,BEGIN_LON,EVENT_NARRATIVE";
  return gzipSync(`${[header, ...rows].join("\n")}\n`);
}

export type Warning = {
  number: number;
  action?: string;
  sent: string;
  ends: string;
  ring: Ring;
  hail?: string;
  wind?: string;
};

/** One message of a warning, as api.weather.gov lists it. */
export function alertFeature(warning: Warning): object {
  const { number, action = "NEW", sent, ends, ring, hail, wind } = warning;
  const span = [sent, ends].map(
    (t) => `${t.slice(2, 16).replace(/[-:]/g, "")}Z`,
  );
  const event = `KOUN.SV.W.${String(number).padStart(4, "0")}`;
  return {
    type: "Feature",
    geometry: { type: "Polygon", coordinates: [ring] },
    properties: {
      id: `sample.${number}.${Date.parse(sent)}`,
      event: "Severe Thunderstorm Warning",
      status: "Actual",
      sent,
      expires: ends,
      ends,
      parameters: {
        VTEC: [`/O.${action}.${event}.${span.join("-")}/`],
        maxHailSize: hail && [hail],
        maxWindGust: wind && [wind],
      },
    },
  };
}
