import { stormDaysBack } from "@hailstep/storms";
import type { Hazard, StormSignal } from "@hailstep/storms";
import { uniq } from "es-toolkit";
import Papa from "papaparse";
import { CUT_OFF, FileFault, mphOf } from "../Delivery";
import type { Delivery, WeatherFile } from "../Delivery";
import { isGzipped, textStreamOf } from "../Packing";
import { groundReport, minutesOf, numberIn } from "./GroundReport";

const FILE_NAME = /StormEvents_details-ftp_v1\.0_d(\d{4})_c\d{8}\.csv\.gz/g;
const EVENT_PAGE =
  "https://www.ncei.noaa.gov/access/storm-events-database/event-details/";

const HAZARDS = new Map<string | undefined, Hazard>([
  ["Hail", "hail"],
  ["Thunderstorm Wind", "wind"],
]);
const BASES = new Map<string | undefined, StormSignal["basis"]>([
  ["M", "measured"],
  ["E", "estimated"],
]);

const COLUMNS = [
  "EVENT_ID",
  "EVENT_TYPE",
  "BEGIN_YEARMONTH",
  "BEGIN_DAY",
  "BEGIN_TIME",
  "CZ_TIMEZONE",
  "MAGNITUDE",
  "MAGNITUDE_TYPE",
  "BEGIN_LAT",
  "BEGIN_LON",
] as const;
type Columns = Record<(typeof COLUMNS)[number], number> & { count: number };

/** The name of a year's latest issue in NCEI's listing, whatever its markup. */
export function latestIssueIn(listing: string, year: number): string | null {
  const names = [...listing.matchAll(FILE_NAME)]
    .filter((match) => Number(match[1]) === year)
    .map(([name]) => name);
  return names.sort().at(-1) ?? null;
}

function columnsOf(header: string[], file: WeatherFile): Columns {
  const missing = COLUMNS.find((name) => !header.includes(name));
  if (missing) throw new FileFault(file, `the column ${missing} is missing`);
  const places = COLUMNS.map((name) => [name, header.indexOf(name)]);
  return { ...Object.fromEntries(places), count: header.length };
}

function eventOf(
  row: string[],
  at: Columns,
  hazard: Hazard,
  file: WeatherFile & Pick<Delivery, "issuedAt">,
): StormSignal | null {
  const originalId = row[at.EVENT_ID] ?? "";
  const month = /^(\d{4})(0[1-9]|1[0-2])$/.exec(row[at.BEGIN_YEARMONTH] ?? "");
  const day = numberIn(row[at.BEGIN_DAY]);
  if (!month || !/^\d+$/.test(originalId) || day < 1 || day > 31) return null;

  // Local standard time all year. An offset without a sign lies east.
  const offset = numberIn(/-?\d{1,2}$/.exec(row[at.CZ_TIMEZONE] ?? "")?.[0]);
  const minutes = minutesOf(row[at.BEGIN_TIME]);
  const size = numberIn(row[at.MAGNITUDE]);
  return groundReport(
    {
      feed: "events",
      product: "Storm Events Database",
      originalId,
      url: EVENT_PAGE + originalId,
      issuedAt: file.issuedAt,
      series: `events/${month[1]}`,
      hazard,
      magnitude: hazard === "wind" ? mphOf(size) : size,
      basis: BASES.get(row[at.MAGNITUDE_TYPE]?.[0]) ?? null,
      time: Date.UTC(
        Number(month[1]),
        Number(month[2]) - 1,
        day,
        -offset,
        minutes,
      ),
      lat: numberIn(row[at.BEGIN_LAT]),
      lng: numberIn(row[at.BEGIN_LON]),
    },
    file,
  );
}

/** Whether a line is plainly one whole record, and of another kind of event. */
function isOtherEvent(line: string): boolean {
  return (
    /^\d{6},/.test(line) &&
    line.endsWith(',"CSV"') &&
    !line.includes("Thunderstorm Wind") &&
    !line.includes("Hail")
  );
}

/** Spares the parser over half the rows. A piece's ends may be partial, and stay. */
function withoutOtherEvents(piece: string): string {
  return piece
    .split("\n")
    .filter(
      (line, at, all) =>
        at === 0 || at >= all.length - 2 || !isOtherEvent(line),
    )
    .join("\n");
}

function eachRow(
  file: WeatherFile,
  take: (row: string[]) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(textStreamOf(file).map(withoutOtherEvents), {
      skipEmptyLines: true,
      chunk: ({ data }) => data.forEach(take),
      complete: () => resolve(),
      error: reject,
    });
  });
}

/** A year of NCEI's Storm Events details: its hail and thunderstorm wind. */
export async function readStormEvents(file: WeatherFile): Promise<Delivery> {
  const stamp = /_c(\d{4})(\d\d)(\d\d)/.exec(file.name);
  const issuedAt = stamp && `${stamp.slice(1).join("-")}T00:00:00.000Z`;
  const issue = { ...file, issuedAt };
  const signals: StormSignal[] = [];
  let columns: Columns | undefined;
  let lastRow: string[] | undefined;
  let skipped = 0;

  await eachRow(file, (row) => {
    if (!columns) {
      columns = columnsOf(row, file);
      return;
    }
    lastRow = row;
    const isWhole = row.length === columns.count;
    const hazard = HAZARDS.get(row[columns.EVENT_TYPE]);
    const signal = isWhole && hazard && eventOf(row, columns, hazard, issue);
    if (signal) signals.push(signal);
    else if (hazard || !isWhole) skipped++;
  });

  if (!lastRow) throw new FileFault(file, "the file has a header and no rows");
  const endsMidLine = !isGzipped(file) && file.bytes.at(-1) !== 0x0a;
  if (endsMidLine && lastRow.length !== columns?.count) {
    throw new FileFault(file, CUT_OFF);
  }
  const series = uniq(signals.map((signal) => signal.series));
  const days = series
    .map((name) => Number(name.slice(-4)))
    .flatMap((year) => stormDaysBack(`${year}-12-31`, `${year - 1}-12-31`));
  return { feed: "events", signals, series, days, issuedAt, skipped };
}
