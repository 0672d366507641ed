import { gunzipped, openZip } from "./Archives";
import type { Zip } from "./Archives";
import { FileProblem } from "./FileProblem";
import { delimitedSheet } from "./sheets/Delimited";
import { geoJsonSheet } from "./sheets/GeoJson";
import { kmlSheet } from "./sheets/Kml";
import { shapefileSheet } from "./sheets/Shapefile";
import type { Sheet } from "./sheets/Sheet";
import { workbookSheets } from "./sheets/Workbook";
import { chunksOf, headOf } from "./Stream";
import type { Stream } from "./Stream";

/** A file that a person picked. */
export type ImportFile = {
  name: string;
  size: number;
  read(offset: number, length: number): Uint8Array;
};

const HEAD_BYTES = 64 * 1024;
const MAX_NESTING = 3;
const MAX_FILES_IN_ZIP = 20;
const DATA_FILE =
  /\.(shp|km[lz]|(geo|nd)?json[ls]?|[ctp]sv|tab|txt|xls[xm]?|zip|gz)$/i;

async function zipSheets(zip: Zip, depth: number): Promise<Sheet[]> {
  if (zip.names.includes("xl/workbook.xml")) return workbookSheets(zip);
  const names = zip.names.filter((name) => DATA_FILE.test(name));
  const opened = await Promise.allSettled(
    names
      .slice(0, MAX_FILES_IN_ZIP)
      .map(async (name) =>
        /\.shp$/i.test(name)
          ? [shapefileSheet(zip, name)]
          : sheetsOf(zip.stream(name), depth + 1),
      ),
  );
  // The largest file is what the zip is for. A licence beside it may be anything.
  const [main] = opened;
  if (!main) throw new FileProblem("file_nothing_in_zip");
  if (main.status === "rejected") throw main.reason;
  return opened.flatMap((one) => (one.status === "fulfilled" ? one.value : []));
}

/** A format is told by its first bytes: names are often wrong. */
async function sheetsOf(stream: Stream, depth: number): Promise<Sheet[]> {
  if (depth > MAX_NESTING) throw new FileProblem("file_nothing_in_zip");
  const bytes = headOf(stream, HEAD_BYTES);
  const startsWith = (...mark: number[]): boolean =>
    mark.every((byte, index) => bytes[index] === byte);
  if (startsWith(0x50, 0x4b, 3, 4)) return zipSheets(openZip(stream), depth);
  if (startsWith(0x1f, 0x8b)) return sheetsOf(gunzipped(stream), depth + 1);
  if (startsWith(0xd0, 0xcf, 0x11)) throw new FileProblem("file_old_excel");
  if (startsWith(0, 0, 0x27, 0x0a) || /\.(dbf|prj)$/i.test(stream.name)) {
    throw new FileProblem("file_shapefile_parts");
  }

  const head = new TextDecoder().decode(bytes);
  if (/[\0\uFFFD]/.test(head.slice(0, 16))) {
    throw new FileProblem("file_not_text");
  }
  if (/^\s*</.test(head)) return [kmlSheet(stream, head)];
  const isJson =
    /^[\0- ]*(\{|\[\s*[{\]])/.test(head) || /json[ls]?$/i.test(stream.name);
  if (isJson) return [geoJsonSheet(stream, head)];
  return [delimitedSheet(stream, head)];
}

/** A plan names its sheet, and every KMZ in a zip calls its own "doc.kml". */
function withOwnName(sheet: Sheet, index: number, all: Sheet[]): Sheet {
  const isFirst = all.find(({ name }) => name === sheet.name) === sheet;
  return isFirst ? sheet : { ...sheet, name: `${index + 1}/${sheet.name}` };
}

/** The tables in a file that have rows. It rejects with a `FileProblem`. */
export async function openFile(file: ImportFile): Promise<[Sheet, ...Sheet[]]> {
  const { name, size, read } = file;
  const sheets = await sheetsOf(
    { name, size, chunks: () => chunksOf(size, read) },
    0,
  );
  const [first, ...others] = sheets
    .filter(({ sample }) => sample.length > 0)
    .map(withOwnName);
  if (!first) throw new FileProblem("file_empty");
  return [first, ...others];
}
