import { HAIL_SIZES, stormDayOf } from "@hailstep/storms";
import { millisecondsInMinute } from "date-fns/constants";
import { CUT_OFF, FileFault } from "../Delivery";
import type { Retrieval, WeatherFile } from "../Delivery";
import { unpack } from "../Packing";
import { hasShape, valuesFrom } from "./GreyPng";

/** The cells of one MESH file that reached an inch. */
export type HailGrid = Retrieval & {
  /** The centre of the first cell. Rows run south, and columns east. */
  north: number;
  west: number;
  /** In degrees. */
  step: number;
  columns: number;
  /** The length of the window whose largest hail it holds. */
  minutes: number;
  endedAt: string;
  day: string;
  /** Each cell's index, and how many of `HAIL_SIZES` it reached. */
  cells: [index: number, level: number][];
};

/** The length in minutes of each MESH product's window, by its number. */
const WINDOWS = new Map([
  [28, 0],
  [29, 30],
  [30, 60],
  [31, 120],
  [32, 240],
  [33, 360],
  [34, 1440],
]);
const MRMS_DISCIPLINE = 209;
const PNG_PACKING = 41;
const MAX_CELLS = 50e6;
const MM_PER_INCH = 25.4;

/** Where a file lies in NOAA's bucket. */
export function meshKey(
  minutes: number,
  endedAt: string,
  region = "CONUS",
): string {
  const product = `${minutes ? `MESH_Max_${minutes}min` : "MESH"}_00.50`;
  const [date, time] = endedAt.slice(0, 19).replace(/[-:]/g, "").split("T");
  return `${region}/${product}/${date}/MRMS_${product}_${date}-${time}.grib2.gz`;
}

/** Looks up a GRIB2 message's sections, each by its number and least length. */
function sectionsOf(
  file: WeatherFile,
): (number: number, length: number) => Buffer {
  const message = unpack(file);
  const end = message.length - 4;
  if (end < 16 || message.toString("latin1", end) !== "7777") {
    throw new FileFault(file, CUT_OFF);
  }
  const sections = new Map([[0, message.subarray(0, 16)]]);
  for (let at = 16; at + 5 <= end;) {
    const length = Math.max(5, message.readUInt32BE(at));
    sections.set(message.readUInt8(at + 4), message.subarray(at, at + length));
    at += length;
  }
  return (number, length) => {
    const section = sections.get(number);
    if (section && section.length >= length) return section;
    throw new FileFault(
      file,
      `its GRIB2 section ${number} is missing or short`,
    );
  };
}

/** GRIB writes a negative number as a sign bit and a magnitude. */
function signed(section: Buffer, at: number, bytes: number): number {
  const value = section.readUIntBE(at, bytes);
  const signBit = 2 ** (bytes * 8 - 1);
  return value >= signBit ? signBit - value : value;
}

/** The least packed value that reaches each size, so that no float is compared. */
function thresholdsOf(packing: Buffer): number[] {
  const reference = packing.readFloatBE(11);
  const binary = 2 ** signed(packing, 15, 2);
  const decimal = 10 ** signed(packing, 17, 2);
  return HAIL_SIZES.map((inches) =>
    Math.ceil((inches * MM_PER_INCH * decimal - reference) / binary - 1e-6),
  );
}

export function readHailGrid(file: WeatherFile): HailGrid {
  const section = sectionsOf(file);
  const [stamp, grid] = [section(1, 19), section(3, 72)];
  const [product, packing] = [section(4, 11), section(5, 20)];
  const minutes = WINDOWS.get(product.readUInt8(10));
  const isMesh = section(0, 16)[6] === MRMS_DISCIPLINE && product[9] === 3;
  if (!isMesh || minutes === undefined) {
    throw new FileFault(file, "the file holds a product other than MESH");
  }

  const png = section(7, 5).subarray(5);
  const columns = grid.readUInt32BE(30);
  const rows = grid.readUInt32BE(34);
  const shape = { columns, rows, bytesPerValue: packing[19] === 16 ? 2 : 1 };
  const step = grid.readUInt32BE(63);
  const isPlainGrid =
    grid.readUInt16BE(12) === 0 &&
    grid[71] === 0 &&
    grid.readUInt32BE(67) === step &&
    columns * rows <= MAX_CELLS;
  const isPng = packing.readUInt16BE(9) === PNG_PACKING && hasShape(png, shape);
  if (!isPlainGrid || !isPng) {
    throw new FileFault(file, "its grid or packing is not the one MRMS uses");
  }

  const thresholds = thresholdsOf(packing);
  const values = valuesFrom(png, shape, Math.min(...thresholds));
  if (!values) throw new FileFault(file, "its grid is corrupt");
  const [month = 1, ...clock] = stamp.subarray(14, 19);
  const end = Date.UTC(stamp.readUInt16BE(12), month - 1, ...clock);
  return {
    retrievedAt: file.retrievedAt,
    isSample: file.isSample,
    north: signed(grid, 46, 4) / 1e6,
    west: (((signed(grid, 50, 4) + 180e6) % 360e6) - 180e6) / 1e6,
    step: step / 1e6,
    columns,
    minutes,
    endedAt: new Date(end).toISOString(),
    day: stormDayOf(end - (minutes * millisecondsInMinute) / 2),
    cells: Array.from(values, ([index, value]) => [
      index,
      thresholds.filter((least) => value >= least).length,
    ]),
  };
}
