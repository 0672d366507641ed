import { maxBy, range } from "es-toolkit";
import { isKnownHeader } from "../Headers";
import { isAddress, isDegrees } from "../Values";
import { firstRows, mapPieces } from "./Sheet";
import type { Pieces, Sheet, SheetRow } from "./Sheet";

const MAX_TITLE_ROWS = 30;

const isFilled = (cell: string): boolean => cell.trim() !== "";

export function countKnownHeaders(cells: readonly string[]): number {
  return cells.filter(isKnownHeader).length;
}

function isData({ cells }: SheetRow): boolean {
  return (
    countKnownHeaders(cells) < 2 &&
    cells.some((cell) => isAddress(cell.trim()) || isDegrees(cell))
  );
}

/** The header may lie under a title, export details or a row of group names. */
function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const widthOf = ({ cells }: SheetRow): number =>
    cells.filter(isFilled).length;
  const widest = Math.max(...rows.map(widthOf));
  const start = rows.findIndex(
    (row) => widthOf(row) * 2 > widest && isData(row),
  );
  return maxBy(
    start < 0 ? rows : rows.slice(0, start),
    (row) => countKnownHeaders(row.cells) * widest + widthOf(row),
  );
}

/** Rows of cells as a sheet. Without a header, its columns have no names. */
export function tableSheet(name: string, all: Pieces<SheetRow>): Sheet {
  const after = (line: number): Pieces<SheetRow> =>
    mapPieces(all, (rows) =>
      rows.filter((row) => row.line > line && row.cells.some(isFilled)),
    );
  const first = firstRows(after(0));
  const header = findHeader(first.slice(0, MAX_TITLE_ROWS));
  const start = header?.line ?? 0;
  const sample = first.filter(({ line }) => line > start);
  // The width of most rows, where the header leaves the last columns unnamed.
  const widths = sample.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const usual = header
    ? widths[Math.floor((widths.length - 1) / 4)]
    : widths.at(-1);
  const width = Math.max(header?.cells.length ?? 0, usual ?? 0);
  return {
    name,
    headers: range(width).map((column) => header?.cells[column]?.trim() ?? ""),
    sample,
    pieces: after(start),
  };
}
