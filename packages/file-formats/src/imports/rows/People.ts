import { leadSchema, phoneSchema } from "@hailstep/domain";
import type { Lead } from "@hailstep/domain";
import { uniq } from "es-toolkit";
import type { Plan } from "../Plan";
import type { Sheet, SheetRow } from "../sheets/Sheet";
import { cleanText, isYes } from "../Values";
import { cellValue, fieldText } from "./Fields";
import { statusIn } from "./Statuses";

export type PersonFields = Omit<Lead, "line" | "address" | "place">;

/** "4.05556E+09" is what a spreadsheet has left of a number. */
function canBeDialled(phone: string): boolean {
  return phoneSchema.safeParse(phone).success && !/\dE\+\d/i.test(phone);
}

/** What a list says of a door. A value that fits no field goes in the note. */
export function personFields(
  row: SheetRow,
  { headers }: Sheet,
  { kind, columns, status: usual }: Plan,
): PersonFields {
  const notes = columns.note.map((column) =>
    cleanText(row.cells[column] ?? ""),
  );
  const blank = { name: "", phone: "", email: "", wasCustomer: false };
  const pinId = leadSchema.shape.pinId
    .catch(null)
    .parse(fieldText(row, columns.pinId) || null);
  const noteOf = (lines: string[]): string =>
    uniq(lines).filter(Boolean).join("\n");
  if (kind === "doNotKnock") {
    return {
      ...blank,
      pinId,
      status: "new",
      note: noteOf(notes),
      doNotKnock: true,
    };
  }

  const said = statusIn(fieldText(row, columns.status));
  const status = said === "do_not_knock" ? "new" : (said ?? usual);
  const phones = columns.phone.map((column) => cellValue(row, column));
  const phone = phones.find((text) => text && canBeDialled(text)) ?? "";
  const leftOver = [...(said ? [] : columns.status), ...columns.phone]
    .filter((column) => ![phone, ""].includes(cellValue(row, column)))
    .map((column) =>
      [headers[column], cellValue(row, column)].filter(Boolean).join(": "),
    );
  return {
    pinId,
    name: fieldText(row, columns.name),
    phone,
    email: fieldText(row, columns.email),
    status,
    note: noteOf([...notes, ...leftOver]),
    doNotKnock:
      said === "do_not_knock" || isYes(fieldText(row, columns.doNotKnock)),
    wasCustomer:
      status === "customer" || isYes(fieldText(row, columns.wasCustomer)),
  };
}
