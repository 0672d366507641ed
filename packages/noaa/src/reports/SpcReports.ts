import { startOfStormDay } from "@hailstep/storms";
import type { Hazard, StormSignal } from "@hailstep/storms";
import { millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { compact, groupBy, sortBy } from "es-toolkit";
import { CUT_OFF, FileFault } from "../Delivery";
import type { Delivery, WeatherFile } from "../Delivery";
import { textOf } from "../Packing";
import { groundReport, minutesOf, numberIn } from "./GroundReport";

export const SPC_HEADER =
  /^"?Time"?,"?(E?F_Scale|Speed|Size)\b.*,"?(?:Comments|Remarks)/im;

// Nothing is quoted and a place may hold a comma, so this is no CSV: the state
// and the coordinates are found by their shape.
const ROW = /^(\d+),([^,]*),.*?,[A-Z]{2},(-?[\d.]+),(-?[\d.]+),(.*)$/;
const OFFICE_AT_END = /\([A-Z]{3}\),*$/;

type Row = Pick<StormSignal, "hazard" | "magnitude" | "basis"> & {
  minutes: number;
  lat: number;
  lng: number;
  key: string;
};

function rowOf(line: string, hazard: Hazard): Row | "unsized" | null {
  const [, clock, size, north, east, comment] = ROW.exec(line) ?? [];
  if (!clock) return null;
  if (size === "UNK") return "unsized";
  const [lat, lng] = [numberIn(north), numberIn(east)];
  return {
    hazard,
    magnitude: numberIn(size) / (hazard === "hail" ? 100 : 1),
    basis: /^measured\b|\b(asos|awos|mesonet) station/i.test(comment ?? "")
      ? "measured"
      : null,
    minutes: minutesOf(clock),
    lat,
    lng,
    key: `${hazard} ${clock.padStart(4, "0")}Z ${lat},${lng}`,
  };
}

/** The lines under each header, by that header's second name. */
function sectionsOf(file: WeatherFile): Map<string, string[]> {
  const lines = textOf(file)
    .replaceAll('"', "")
    .split(/\r\n?|\n/);
  const last = lines.at(-1)?.trim();
  const sections = new Map<string, string[]>();
  let section: string[] = [];
  for (const line of compact(lines.map((text) => text.trim()))) {
    const name = SPC_HEADER.exec(line)?.[1]?.toLowerCase();
    if (name) sections.set(name, (section = sections.get(name) ?? []));
    else section.push(line);
  }

  const endsMidLine =
    last && !OFFICE_AT_END.test(last) && !SPC_HEADER.test(last);
  const isCombined = !/_(hail|wind|torn)[^/\\]*$/.test(file.name);
  if (endsMidLine || (isCombined && !sections.has("size"))) {
    throw new FileFault(file, CUT_OFF);
  }
  return sections;
}

/** One day of the Storm Prediction Center's hail and wind reports. */
export function readSpcReports(file: WeatherFile): Delivery {
  const sections = sectionsOf(file);
  const lines = { hail: sections.get("size"), wind: sections.get("speed") };
  const hazards = (["hail", "wind"] as const).filter((hazard) => lines[hazard]);
  const rows = hazards
    .flatMap((hazard) => lines[hazard]?.map((l) => rowOf(l, hazard)) ?? [])
    .filter((row) => row !== "unsized");
  const quiet = {
    signals: [],
    series: [],
    days: [],
    issuedAt: null,
    skipped: 0,
  };

  const date = /(?<!\d)(\d\d)(\d\d)(\d\d)(?!\d)[^/\\]*$/
    .exec(file.name)
    ?.slice(1);
  const day = `20${date?.join("-")}`;
  if (!date || Number.isNaN(startOfStormDay(day))) {
    if (rows.length === 0) return { ...quiet, feed: "spc" };
    throw new FileFault(
      file,
      "its rows have no date, so its name needs one, as YYMMDD",
    );
  }

  // Rows have no id and move about, so twins are numbered from the smallest up.
  const twins = groupBy(sortBy(compact(rows), ["magnitude"]), ({ key }) => key);
  const signals = Object.values(twins).flatMap((same) =>
    same.flatMap(({ key, minutes, ...row }, index) => {
      const sinceNoon = (minutes + minutesInDay / 2) % minutesInDay;
      const report = groundReport(
        {
          ...row,
          feed: "spc",
          product: "Daily storm reports",
          originalId: `${date.join("")} ${key}${index ? ` #${index + 1}` : ""}`,
          url: `https://www.spc.noaa.gov/climo/reports/${date.join("")}_rpts.html`,
          issuedAt: null,
          series: `spc/${day}/${row.hazard}`,
          time: startOfStormDay(day) + sinceNoon * millisecondsInMinute,
        },
        file,
      );
      return report ?? [];
    }),
  );
  const skipped = rows.length - signals.length;
  // An odd row may be one that was read before, so nothing counts as withdrawn.
  const series = skipped ? [] : hazards.map((hazard) => `spc/${day}/${hazard}`);
  return { ...quiet, feed: "spc", signals, series, days: [day], skipped };
}
