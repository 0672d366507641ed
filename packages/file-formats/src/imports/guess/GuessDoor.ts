import {
  isDirection,
  isStreetType,
  stateCode,
  streetWords,
} from "@hailstep/domain";
import { difference, uniq } from "es-toolkit";
import type { Columns } from "../Columns";
import { isMailHeader } from "../Headers";
import type { Role } from "../Headers";
import { isAddress, isHouseNumber } from "../Values";
import { firstFound } from "./Clues";
import type { Clues } from "./Clues";

const hasLetters = (text: string): boolean => /[a-z]/i.test(text);
/** Counties have two-letter types of their own, such as "TL". */
const isAffix = (text: string): boolean =>
  isStreetType(text) || isDirection(text) || /^[a-z]{2}$/i.test(text);
const isShort = (text: string): boolean => text.length <= 4;

/** The street's own columns, in the order in which they are read out. */
function streetColumns({ named, mostly, valuesOf }: Clues): number[] {
  const [name] = named("street", hasLetters);
  const repeats = (whole: number, piece: number): boolean =>
    mostly(piece, (value, row) => {
      const words = streetWords(valuesOf(whole)[row] ?? "");
      return streetWords(value).every((word) => words.includes(word));
    });
  // FULLNAME is the street in a county's file, and a person in a lead list.
  const [whole] = named("wholeStreet", hasLetters);
  if (name === undefined) return whole === undefined ? [] : [whole];
  if (whole !== undefined && repeats(whole, name)) return [whole];

  const isNew = (piece: number): boolean => !repeats(name, piece);
  const pieces = (role: Role, test = isAffix): number[] =>
    named(role, test).filter(isNew);
  // Under a name that is not known, a piece is told by its values and its place.
  const beside = (test: typeof isAffix, ...offsets: number[]): number[] =>
    offsets
      .map((offset) => name + offset)
      .filter((piece) => mostly(piece, test) && isNew(piece))
      .slice(0, 1);
  const before = pieces("preDirection");
  const after = [...pieces("type"), ...pieces("suffix")];
  const last = pieces("postDirection");
  return [
    ...pieces("preModifier", hasLetters),
    ...firstFound(
      before,
      difference(beside(isDirection, -1), [...after, ...last]),
    ),
    ...pieces("preType", hasLetters),
    ...pieces("preSeparator", hasLetters),
    name,
    ...firstFound(after, beside(isStreetType, 1, 2)),
    ...firstFound(last, beside(isDirection, 2)),
    ...pieces("postModifier", hasLetters),
  ];
}

function joinedColumns(clues: Clues, unit: number[]): number[] {
  const { named, mostly } = clues;
  const number = named("number", isHouseNumber);
  const street = difference(streetColumns(clues), number);
  const hasValues = (columns: number[]): boolean =>
    columns.some((column) => mostly(column, Boolean));
  if (!hasValues(number) || !hasValues(street)) return [];
  return uniq([
    ...named("numberPrefix"),
    ...number,
    ...named("numberSuffix", isShort),
    ...street,
    ...unit,
  ]);
}

export function guessDoor(
  clues: Clues,
  headers: readonly string[],
): Pick<Columns, "address" | "unit" | "city" | "state" | "zip"> {
  const { named, holding, mostly } = clues;
  const unit = [...named("unitType"), ...named("unit")];
  const whole = named("address", isAddress);
  const address = firstFound(
    // In Hailstep's own export, most pins may have no address.
    named("pinId").length > 0 ? named("address") : [],
    whole.filter((column) => mostly(column, isAddress)),
    joinedColumns(clues, unit),
    holding(isAddress),
    named("address"),
  );
  const side = { ofMail: isMailHeader(headers[address[0] ?? -1] ?? "") };
  return {
    address,
    unit,
    city: named("city", hasLetters, side),
    state: named("state", (value) => stateCode(value) !== "", side),
    zip: named("zip", (value) => /^\d/.test(value), side),
  };
}
