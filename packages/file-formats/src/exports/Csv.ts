import { localTime } from "@hailstep/domain";
import Papa from "papaparse";

/** What a file shows in place of ids and UTC. An unknown id has no name. */
export type Names = {
  company: string;
  timeZone: string;
  person(id: string | null | undefined): string;
  territory(id: string | null | undefined): string;
};

/** Writes some lines of a file. The parts, joined as they are, make the whole. */
export type PartWriter<Line> = (
  lines: readonly Line[],
  names: Names,
  ends: { isFirst: boolean; isLast: boolean },
) => string;

export type Cell = string | number | null | undefined;
/** Each header, with how its cell is made. */
export type Columns<Line> = Record<string, (line: Line, names: Names) => Cell>;

/** Without it, Excel reads UTF-8 as the system's own encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Text that already begins with apostrophes gets one too, so an import can undo it. */
const FORMULA = /^'*[=+\-@\t\r]/;

export function csvLines(rows: Cell[][]): string {
  if (rows.length === 0) return "";
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA,
    // Where spreadsheets split at these, a formula could start after one.
    quotes: (cell: Cell) => /[;\t]/.test(String(cell)),
  });
  return `${text}\r\n`;
}

export function csvHeader<Line>(columns: Columns<Line>): string {
  return BYTE_ORDER_MARK + csvLines([Object.keys(columns)]);
}

export function csvRows<Line>(
  columns: Columns<Line>,
  lines: readonly Line[],
  names: Names,
): string {
  const cells = Object.values(columns);
  return csvLines(lines.map((line) => cells.map((cell) => cell(line, names))));
}

export function csvOf<Line>(columns: Columns<Line>): PartWriter<Line> {
  return (lines, names, { isFirst }) =>
    (isFirst ? csvHeader(columns) : "") + csvRows(columns, lines, names);
}

/** On the workspace's clock, in a form that spreadsheets take for a time. */
export function timeCell(time: string | null, { timeZone }: Names): Cell {
  if (!time) return null;
  const { day, hour, minute } = localTime(time, timeZone);
  const clock = [hour, minute].map((part) => String(part).padStart(2, "0"));
  return `${day} ${clock.join(":")}`;
}

export function yesOrNo(isSo: boolean): Cell {
  return isSo ? "yes" : "no";
}
