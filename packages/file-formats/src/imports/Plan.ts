import type { FileKind } from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { maxBy } from "es-toolkit";
import type { Columns, ImportField } from "./Columns";
import { guessColumns } from "./guess/GuessColumns";
import { fieldText } from "./rows/Fields";
import { outlineIn, placeIn } from "./rows/Places";
import { statusIn } from "./rows/Statuses";
import type { Sheet, SheetRow } from "./sheets/Sheet";
import { isAddress } from "./Values";

/** How a sheet is to be read. It is guessed, and a person corrects it. */
export type Plan = {
  sheet: string;
  kind: FileKind;
  columns: Columns;
  /** For the rows of a lead list that give none. */
  status: "new" | "interested" | "customer";
  /** Rows outside it are left out. */
  area: Area | null;
};

const NO_KNOCK = /(do.?not|no).?knock|\bdnk\b|no.?solicit|no.?tocar/i;
const OF_PEOPLE = /lead|customer|client|contact|prospect/i;

function guessKind(fileName: string, sheet: Sheet, columns: Columns): FileKind {
  const { sample, headers } = sheet;
  const shareOf = (test: (row: SheetRow) => unknown): number =>
    sample.filter(test).length / sample.length;
  const has = (
    field: ImportField,
    test: (text: string) => unknown = Boolean,
  ): number => shareOf((row) => test(fieldText(row, columns[field])));

  if (shareOf((row) => outlineIn(row, columns) !== "no_outline") > 0) {
    return has("address", isAddress) > 0.2 ? "addresses" : "boundaries";
  }
  if (NO_KNOCK.test(fileName)) return "doNotKnock";
  const hasPlaces = shareOf(
    (row) => placeIn(row, columns) !== "no_coordinates",
  );
  // A county lists the owners of its houses, and names its landmarks.
  const namesPeople =
    has("name") > 0.5 &&
    !(hasPlaces && /own/i.test(headers[columns.name[0] ?? -1] ?? ""));
  const isList =
    namesPeople ||
    has("phone") ||
    has("email") ||
    has("status", statusIn) > 0.9 * Number(columns.name.length === 0) ||
    OF_PEOPLE.test(fileName);
  return isList ? "leads" : "addresses";
}

export function guessPlan(fileName: string, sheet: Sheet): Plan {
  const columns = guessColumns(sheet);
  return {
    sheet: sheet.name,
    kind: guessKind(fileName, sheet, columns),
    columns,
    status: "new",
    area: null,
  };
}

/** The first sheet with addresses, or else with places: not a cover or a licence. */
export function likeliestSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  if (sheets.length === 1) return sheets[0];
  return maxBy(sheets, (sheet) => {
    const columns = guessColumns(sheet);
    const any = (test: (row: SheetRow) => boolean): number =>
      Number(sheet.sample.some(test));
    return (
      any((row) => isAddress(fieldText(row, columns.address))) +
      any((row) => placeIn(row, columns) !== "no_coordinates") +
      Number(sheet.headers.length > 1)
    );
  });
}
