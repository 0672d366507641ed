import { zipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";
import type { Zip } from "../Archives";
import { damaged } from "../FileProblem";
import { cellText, piecesOf } from "./Sheet";
import type { Sheet } from "./Sheet";
import { tableSheet } from "./Table";

export async function workbookSheets(zip: Zip): Promise<Sheet[]> {
  // The library inflates a large sheet in a Web Worker, which phones lack. So
  // it is given the workbook with nothing left to inflate.
  const parts = zip.unpack((name) => /\.(xml|rels)$/i.test(name));
  const sheets = await readWorkbook(zipSync(parts, { level: 0 })).catch(
    (error: unknown) => Promise.reject(damaged("XLSX", error)),
  );
  return sheets.map(({ sheet, data }) =>
    tableSheet(
      sheet,
      piecesOf(
        data.map((row, index) => ({
          line: index + 1,
          cells: row.map(cellText),
        })),
      ),
    ),
  );
}
