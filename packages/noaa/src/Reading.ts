import { isOnMap } from "@hailstep/storms";
import type { StormSignal } from "@hailstep/storms";
import { sortBy } from "es-toolkit";
import { CUT_OFF, FileFault } from "./Delivery";
import type { Delivery, WeatherFile } from "./Delivery";
import { mergeDelivery } from "./merging/Merge";
import { asFault, openingOf, unpack } from "./Packing";
import { readHailGrid } from "./radar/HailGrid";
import type { HailGrid } from "./radar/HailGrid";
import { isClosedDay, seriesOf, traceSwaths } from "./radar/Swaths";
import { SPC_HEADER, readSpcReports } from "./reports/SpcReports";
import { readStormEvents } from "./reports/StormEvents";
import { readAlerts } from "./warnings/Alerts";

/** Keeps an hour of radar, and gives the hours kept of the same storm day. */
export type HourKeeper = (hour: HailGrid) => Promise<HailGrid[]>;

async function readRadar(
  file: WeatherFile,
  keep: HourKeeper,
): Promise<Delivery> {
  const grid = readHailGrid(file);
  const hours = isClosedDay(grid) ? [] : await keep(grid);
  return traceSwaths(
    grid,
    hours.filter((hour) => seriesOf(hour) === seriesOf(grid)),
  );
}

function whyUnreadable(file: WeatherFile, opening: string): string {
  if (opening.startsWith("<"))
    return "the file is an HTML or XML page, not data";
  if (unpack(file).toString().trim() === "") return "the file is empty";
  return /^(Time,|BEGIN_)[^\n]*$/.test(opening)
    ? CUT_OFF
    : "the file is not Storm Events details, SPC reports, NWS alerts or MESH";
}

/** Reads a file of any of the four sources, or throws a `FileFault`. */
export async function readWeatherFile(
  file: WeatherFile,
  keepHour: HourKeeper = async () => [],
): Promise<Delivery> {
  try {
    const opening = openingOf(file);
    if (opening.startsWith("GRIB")) return await readRadar(file, keepHour);
    if (opening.startsWith("{")) return readAlerts(file);
    if (/^[^<\n]*\bEVENT_ID\b/.test(opening))
      return await readStormEvents(file);
    if (opening[0] !== "<" && SPC_HEADER.test(opening))
      return readSpcReports(file);
    throw new FileFault(file, whyUnreadable(file, opening));
  } catch (error) {
    throw asFault(file, error);
  }
}

/** Ingests files in memory, by the rules by which the server stores them. */
export class WeatherArchive {
  private held: StormSignal[] = [];
  private readonly hours: HailGrid[] = [];

  /** A file that throws changes nothing. */
  async add(file: WeatherFile): Promise<Delivery> {
    const delivery = await readWeatherFile(file, async (hour) => {
      this.hours.push(hour);
      return this.hours;
    });
    this.held = mergeDelivery(this.held, delivery);
    return delivery;
  }

  /** Retired ones too, oldest first. */
  all(): StormSignal[] {
    return sortBy(this.held, ["occurredAt", "id"]);
  }

  onMap(): StormSignal[] {
    return this.all().filter(isOnMap);
  }
}
