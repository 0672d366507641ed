import type { FileKind } from "@hailstep/domain";

const DOOR = ["address", "unit", "city", "state", "zip"] as const;
const PLACE = ["lat", "lng", "shape"] as const;
const PERSON = ["name", "phone", "email"] as const;

/** The fields that a person can assign columns to, for each kind of file. */
export const FIELDS = {
  addresses: [...DOOR, ...PLACE],
  leads: [...DOOR, ...PERSON, "status", "note", "doNotKnock", ...PLACE],
  doNotKnock: [...DOOR, "note", ...PLACE],
  boundaries: ["areaName", "shape"],
} as const satisfies Record<FileKind, readonly string[]>;

export type ChosenField = (typeof FIELDS)[FileKind][number];
/** With those that only Hailstep's own exports have. */
export type ImportField = ChosenField | "pinId" | "wasCustomer" | "colour";

/** For each field, the columns that are joined to make it, in order. */
export type Columns = Record<ImportField, number[]>;
