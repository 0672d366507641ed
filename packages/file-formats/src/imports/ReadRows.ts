import {
  MAX_IMPORT_ROWS,
  MAX_NOTE_LENGTH,
  boundarySchema,
} from "@hailstep/domain";
import type { Boundary, SkipReason, SkippedRow } from "@hailstep/domain";
import { insideTest } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { FileProblem } from "./FileProblem";
import type { Plan } from "./Plan";
import { doorFields, fieldText } from "./rows/Fields";
import type { DoorFields } from "./rows/Fields";
import { personFields } from "./rows/People";
import type { PersonFields } from "./rows/People";
import { outlineIn, placeIn } from "./rows/Places";
import type { Sheet, SheetRow } from "./sheets/Sheet";
import type { Piece } from "./Stream";

/** A house of an address file, or with `person`, a row of a list. */
export type DoorRow = {
  line: number;
  door: DoorFields;
  place: LatLng | null;
  person?: PersonFields;
};
export type ReadRow = DoorRow | Boundary | SkippedRow;

/** What the decoder leaves for a byte that is not UTF-8. */
const UNREADABLE = "\uFFFD";
/** Leaves room for the punctuation, state and ZIP in an address's 200. */
const MAX_DOOR_LENGTH = 185;

function readBoundary(
  row: SheetRow,
  sheet: Sheet,
  plan: Plan,
): Boundary | SkipReason {
  const { line } = row;
  const polygon = outlineIn(row, plan.columns);
  if (typeof polygon === "string") return polygon;
  const stem = sheet.name.replace(/^.*\/|\.\w+$/g, "").slice(0, 50);
  const name = fieldText(row, plan.columns.areaName) || `${stem} ${line}`;
  if (name.includes(UNREADABLE)) return "not_utf8";
  const colour = boundarySchema.shape.colour
    .catch(null)
    .parse(fieldText(row, plan.columns.colour));
  return { line, name: name.slice(0, 60).trim(), polygon, colour };
}

function readDoor(
  row: SheetRow,
  sheet: Sheet,
  plan: Plan,
): DoorRow | SkipReason {
  const { line } = row;
  const found = placeIn(row, plan.columns);
  const isBook = plan.kind === "addresses";
  const place = found === "no_coordinates" && !isBook ? null : found;
  if (typeof place === "string") return place;

  const door = doorFields(row, plan.columns);
  const text = door.address + door.unit + door.city;
  const hasStreet = /[^\d ]/.test(door.address);
  if (!hasStreet && (isBook || !place)) return "no_address";
  if (text.includes(UNREADABLE)) return "not_utf8";
  const isWhole = text === door.address && !door.state && !door.zip;
  if (text.length > (isWhole ? 200 : MAX_DOOR_LENGTH)) return "too_long";
  if (isBook) return { line, door, place };

  const person = personFields(row, sheet, plan);
  const { name, email, note } = person;
  // A totals row or a heading, which names no house and nobody.
  if (!place && !/\d/.test(door.address) && !name && !person.phone)
    return "no_address";
  if ((name + email + note).includes(UNREADABLE)) return "not_utf8";
  const isTooLong =
    name.length > 100 || email.length > 254 || note.length > MAX_NOTE_LENGTH;
  return isTooLong ? "too_long" : { line, door, place, person };
}

/** A file that is on course for twice the limit is not read to the end to be sure. */
function isOverLimit(rows: number, share: number): boolean {
  const isTelling = rows > MAX_IMPORT_ROWS / 20;
  return (
    rows > MAX_IMPORT_ROWS || (isTelling && rows / share > MAX_IMPORT_ROWS * 2)
  );
}

/** Each row of a sheet as the plan reads it, but for those outside its area. */
export function* readRows(
  sheet: Sheet,
  plan: Plan,
): Iterable<Piece<ReadRow[]> & { outside: number }> {
  const read = plan.kind === "boundaries" ? readBoundary : readDoor;
  const isInside = plan.area && insideTest(plan.area);
  const width = sheet.headers.length;
  const readRow = (row: SheetRow): ReadRow => {
    // An unquoted comma has pushed its cells into the wrong columns.
    const hasExtra =
      row.cells.length > width && row.cells.slice(width).join("").trim();
    const result = hasExtra ? "extra_cells" : read(row, sheet, plan);
    return typeof result === "string"
      ? { line: row.line, reason: result }
      : result;
  };

  let count = 0;
  for (const { data, share } of sheet.pieces()) {
    count += data.length;
    if (isOverLimit(count, share)) throw new FileProblem("file_too_many_rows");
    const rows = data.map(readRow);
    const kept = isInside
      ? rows.filter(
          (row) => !("place" in row && row.place) || isInside(row.place),
        )
      : rows;
    yield { data: kept, share, outside: rows.length - kept.length };
  }
}
