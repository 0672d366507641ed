import {
  joinAddress,
  splitAddress,
  stateCode,
  zipCode,
} from "@hailstep/domain";
import type { Columns } from "../Columns";
import type { SheetRow } from "../sheets/Sheet";
import { cleanLine } from "../Values";

/** What databases and spreadsheets write for a cell with nothing in it. */
const NOTHING = /^(<?null>?|none|#?n\/a|nan|-|unincorporated|not stated)$/i;
/** A house number that a spreadsheet took for an amount: "1,204.000". */
const AS_AMOUNT = /^(\d{1,3})(?:[, ]|\.(?!000))(\d{3})(?:\.0+)?$|^(\d+)[.,]0+$/;

export function cellValue({ cells }: SheetRow, column: number): string {
  const cell = cells[column];
  if (!cell) return "";
  // Google Contacts puts several values in one cell.
  const text = cleanLine(
    cell.includes(":::") ? cell.replace(/:::.*/s, "") : cell,
  );
  return NOTHING.test(text) ? "" : text;
}

/** The text of a field: its columns, joined. */
export function fieldText(
  row: SheetRow,
  columns: readonly number[],
  valueOf = cellValue,
): string {
  let text = "";
  for (const column of columns) {
    const value = valueOf(row, column);
    text = text && value ? `${text} ${value}` : text || value;
  }
  return text;
}

function addressValue(row: SheetRow, column: number): string {
  return cellValue(row, column).replace(AS_AMOUNT, "$1$2$3");
}

/** The address as the file has it, and what other columns add to it. */
export type DoorFields = Record<
  "address" | "unit" | "city" | "state" | "zip",
  string
>;

export function doorFields(row: SheetRow, columns: Columns): DoorFields {
  return {
    address: fieldText(row, columns.address, addressValue),
    unit: fieldText(row, columns.unit, addressValue),
    city: fieldText(row, columns.city),
    state: stateCode(fieldText(row, columns.state)),
    zip: zipCode(fieldText(row, columns.zip)),
  };
}

/** The whole address on one line, with no part of it twice. */
export function fullAddress(door: DoorFields): string {
  const { address, unit, city, state, zip } = door;
  const hasTown = zip
    ? address.includes(",") && address.endsWith(zip)
    : !city && !state;
  if (!address || (hasTown && !unit)) return address;
  const endsInUnit = unit !== "" && address.endsWith(` ${unit}`);
  let parts = splitAddress(address);
  if (endsInUnit && !parts.unit) {
    parts = splitAddress(address.slice(0, -unit.length));
  }
  return joinAddress({
    ...parts,
    unit:
      parts.unit || (/^([a-z]?-?\d\S*|[a-z])$/i.test(unit) ? `#${unit}` : unit),
    city: parts.city || city,
    state: parts.state || state,
    zip: parts.zip || zip,
  });
}
