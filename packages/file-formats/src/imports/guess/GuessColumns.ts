import { parseDegrees } from "@hailstep/domain";
import type { Columns } from "../Columns";
import { statusIn } from "../rows/Statuses";
import type { Sheet } from "../sheets/Sheet";
import { isDegrees, isEmail, isPhone, isShape } from "../Values";
import { cluesOf, firstFound } from "./Clues";
import type { Clues } from "./Clues";
import { guessDoor } from "./GuessDoor";

/** Degrees are taken before feet. Without a name, they must lie in the US. */
function coordinateColumn(
  { named, holding, mostly }: Clues,
  role: "lat" | "lng",
  [least, most]: [number, number],
): { named: number[]; any: number[] } {
  const isAngle = (value: string): boolean =>
    Math.abs(parseDegrees(value)) <= 180;
  const isInUs = (value: string): boolean =>
    isDegrees(value) &&
    parseDegrees(value) > least &&
    parseDegrees(value) < most;
  const inDegrees = named(role, isAngle).filter((c) => mostly(c, isAngle));
  return { named: named(role), any: firstFound(inDegrees, holding(isInUs)) };
}

function guessPlace(clues: Clues): Pick<Columns, "lat" | "lng" | "shape"> {
  const lat = coordinateColumn(clues, "lat", [17, 72]);
  const lng = coordinateColumn(clues, "lng", [-180, -64]);
  const isPair = lat.any.length + lng.any.length === 2;
  return {
    lat: isPair ? lat.any : lat.named,
    lng: isPair ? lng.any : lng.named,
    shape: clues.holding(isShape),
  };
}

function guessName({ named, valuesOf }: Clues, address: number[]): number[] {
  const isNoStreet = (value: string, row: number): boolean =>
    !address.some((column) => valuesOf(column)[row]?.includes(value));
  const [first, last] = [named("firstName", isNoStreet), named("lastName")];
  const whole = named("name", isNoStreet);
  return firstFound(
    last.length > 0 ? [...firstFound(first, whole), ...last] : whole,
    first,
    named("owner"),
  );
}

export function guessColumns(sheet: Sheet): Columns {
  const clues = cluesOf(sheet);
  const { named, holding } = clues;
  const door = guessDoor(clues, sheet.headers);
  // Other products list the e-mail of the rep too, under names of their own.
  const unnamed = (columns: number[]): number[] =>
    columns.filter((column) => !sheet.headers[column]);
  return {
    ...door,
    ...guessPlace(clues),
    name: guessName(clues, door.address),
    phone: firstFound(
      clues.allNamed("phone", (value) => /\d{3}/.test(value)),
      holding(isPhone),
    ),
    email: firstFound(named("email"), unnamed(holding(isEmail))),
    status: firstFound(
      named("status"),
      named("result", (value) => statusIn(value) !== undefined),
    ),
    note: named("note"),
    doNotKnock: named("doNotKnock"),
    wasCustomer: named("wasCustomer"),
    pinId: named("pinId"),
    areaName: named("areaName"),
    colour: named("colour"),
  };
}
