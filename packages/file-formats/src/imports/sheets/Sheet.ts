import { chunk } from "es-toolkit";
import type { Piece } from "../Stream";

const SAMPLE_ROWS = 500;
const ROWS_IN_PIECE = 500;

/** `line` is a table's row as a spreadsheet numbers it, or a feature's number. */
export type SheetRow = { line: number; cells: string[]; geometry?: unknown };
export type Pieces<Row> = () => Iterable<Piece<Row[]>>;

/** A table of any format: a delimited file, a worksheet or a map layer. */
export type Sheet = {
  name: string;
  headers: string[];
  /** The first rows, to guess from and to show. */
  sample: SheetRow[];
  /** Every row that is not blank. */
  pieces: Pieces<SheetRow>;
};

export function firstRows<Row>(pieces: Pieces<Row>): Row[] {
  let rows: Row[] = [];
  for (const { data } of pieces()) {
    rows = rows.concat(data);
    if (rows.length >= SAMPLE_ROWS) break;
  }
  return rows.slice(0, SAMPLE_ROWS);
}

export function piecesOf<Row>(rows: readonly Row[]): Pieces<Row> {
  const pieces = chunk(rows, ROWS_IN_PIECE);
  return () =>
    pieces.map((data, index) => ({ data, share: (index + 1) / pieces.length }));
}

export function mapPieces<From, To>(
  pieces: Pieces<From>,
  change: (rows: From[]) => To[],
): Pieces<To> {
  return function* () {
    for (const { data, share } of pieces()) yield { data: change(data), share };
  };
}

/** A typed cell or property as the text that a CSV would hold. */
export function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  const isBlank = typeof value === "object" || Number.isNaN(value);
  return isBlank ? "" : String(value ?? "");
}
