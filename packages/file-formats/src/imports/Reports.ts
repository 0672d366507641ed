import type { Lead, SkipReason, SkippedRow } from "@hailstep/domain";
import { csvHeader, csvLines, yesOrNo } from "../exports/Csv";
import type { Cell } from "../exports/Csv";

function csv<Row>(
  rows: readonly Row[],
  columns: Record<string, (row: Row) => Cell>,
): string {
  const cells = Object.values(columns);
  return (
    csvHeader(columns) +
    csvLines(rows.map((row) => cells.map((cell) => cell(row))))
  );
}

export function skippedCsv(
  rows: readonly SkippedRow[],
  word: (reason: SkipReason) => string,
): string {
  return csv(rows, {
    Line: ({ line }) => line,
    Reason: ({ reason }) => word(reason),
  });
}

/** It can be imported again, once its addresses or coordinates are mended. */
export function unplacedCsv(leads: readonly Lead[]): string {
  return csv(leads, {
    Line: ({ line }) => line,
    Address: ({ address }) => address,
    Latitude: () => null,
    Longitude: () => null,
    Status: ({ status }) => status,
    Name: ({ name }) => name,
    Phone: ({ phone }) => phone,
    Email: ({ email }) => email,
    Notes: ({ note }) => note,
    "Do Not Knock": ({ doNotKnock }) => yesOrNo(doNotKnock),
  });
}
