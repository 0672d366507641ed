import type { Lead, SkipReason, SkippedRow } from "@hailstep/domain";
import Papa from "papaparse";

function csv(fields: string[], data: unknown[][]): string {
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { escapeFormulae: /^'*[=+\-@\t\r]/ })
  );
}

export function skippedCsv(
  rows: readonly SkippedRow[],
  word: (reason: SkipReason) => string,
): string {
  return csv(
    ["Line", "Reason"],
    rows.map(({ line, reason }) => [line, word(reason)]),
  );
}

/** It can be imported again, once its addresses or coordinates are mended. */
export function unplacedCsv(leads: readonly Lead[]): string {
  return csv(
    [
      "Line",
      "Address",
      "Latitude",
      "Longitude",
      "Status",
      "Name",
      "Phone",
      "Email",
      "Notes",
      "Do Not Knock",
    ],
    leads.map((lead) => [
      lead.line,
      lead.address,
      "",
      "",
      lead.status,
      lead.name,
      lead.phone,
      lead.email,
      lead.note,
      lead.doNotKnock ? "yes" : "no",
    ]),
  );
}
