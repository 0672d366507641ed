import { states } from "states-us";

/** Each part is empty where the address has none. */
export type AddressParts = {
  number: string;
  street: string;
  unit: string;
  city: string;
  /** Two capital letters. */
  state: string;
  zip: string;
};

const STATE_CODES = new Map(
  states.flatMap(({ name, abbreviation }) => [
    [name.toLowerCase(), abbreviation],
    [abbreviation.toLowerCase(), abbreviation],
  ]),
);

const UNIT = String.raw`(?:#|(?:apt|apartment|unit|ste|suite|lot|bldg|building|trlr|spc|rm|floor)\b\.?\s*#?)\s*(?:\S*\d\S*|[a-z]\b)`;
const COMMON_TYPE = String.raw`(?:st|street|ave?|avenue|rd|road|dr|drive|ln|lane|ct|court|cir|circle|blvd|boulevard|way|pl|place|trl|trail|ter|terrace|pkwy|parkway|hwy|highway|loop|cv|cove)\b\.?`;

const COUNTRY = /[, ]+(?:us|usa|u\.s\.a?\.?|united states(?: of america)?)$/i;
const ZIP = /[, ]+(\d{5})(?:-?\d{4})?$/;
const NUMBERED = /(?:county road|cr|fm|highway|hwy|box|apt|unit|#) \d+$/i;
const BROKEN_ZIP = /(, ?[a-z]{2})[, ]+(\d{1,4})$/i;
const STATE = new RegExp(
  `[, ]+(${[...STATE_CODES.keys()].join("|")})\\.?$`,
  "i",
);
const HOUSE_NUMBER =
  /^(?:[nsew]\d+ ?)?[nsew]?\d+[a-z]?(?:-[a-z\d]+)*(?:[ -]\d\/\d)?(?= |$)/i;
const STARTS_UNIT = new RegExp(`^${UNIT}`, "i");
const HAS_UNIT = new RegExp(`(?: |(?=#))(${UNIT}.*)$`, "i");
const BEFORE_CITY = new RegExp(
  `^(\\S+ .+? ${COMMON_TYPE}(?: (?:[ns][ew]?|[ew]|\\d+)\\b)?(?: ${UNIT})?) (?=[a-z])`,
  "i",
);

/** A state's two letters, from those or its name. Empty for anything else. */
export function stateCode(text: string): string {
  return STATE_CODES.get(text.trim().toLowerCase()) ?? "";
}

/** Five digits, also where a spreadsheet took the ZIP for a number. */
export function zipCode(text: string): string {
  const digits =
    /^\d+/.exec(text.replace(/[,\s]|\.(?=\d{3}$)(?!000)/g, ""))?.[0] ?? "";
  if (Number(digits) < 500) return "";
  return digits.padStart(digits.length > 5 ? 9 : 5, "0").slice(0, 5);
}

function takeZip(text: string): [rest: string, zip: string] {
  const whole = NUMBERED.test(text) ? null : ZIP.exec(text);
  if (whole) return [text.slice(0, whole.index), zipCode(whole[1] ?? "")];
  const broken = BROKEN_ZIP.exec(text);
  return broken
    ? [text.slice(0, broken.index) + broken[1], zipCode(broken[2] ?? "")]
    : [text, ""];
}

/** "Oak Ct" and "Main St NE" end in a state's letters, so a town must precede. */
function takeState(text: string, zip: string): [rest: string, state: string] {
  const found = STATE.exec(text);
  if (!found) return [text, ""];
  const [written, name = ""] = found;
  const before = text.slice(0, found.index);
  const rest = before.includes(",")
    ? before
    : before.replace(BEFORE_CITY, "$1,");
  const standsAlone = written.includes(",") && (zip || name.length === 2);
  return rest.includes(",") || standsAlone
    ? [rest, stateCode(name)]
    : [text, ""];
}

/** The parts of a US address, each as it was written. */
export function splitAddress(address: string): AddressParts {
  const text = address
    .trim()
    .replace(/\s*[\r\n]\s*/g, ",")
    .replace(/\s+/g, " ")
    .replace(COUNTRY, "")
    .replace(/[, ]+$/, "")
    .replace(/^(\d+), ?/, "$1 ");
  const [withState, zip] = takeZip(text);
  const [withCity, state] = takeState(withState, zip);
  const [line = "", ...others] = withCity.split(",").map((part) => part.trim());

  const number = HOUSE_NUMBER.exec(line)?.[0] ?? "";
  const unit = HAS_UNIT.exec(line);
  const last = others.at(-1) ?? "";
  const city = STARTS_UNIT.test(last) || /^\d/.test(last) ? "" : others.pop();
  return {
    number,
    street: line.slice(number.length, unit?.index).trim(),
    unit: [unit?.[1], ...others].filter(Boolean).join(" "),
    city: city ?? "",
    state,
    zip,
  };
}

export function joinAddress(parts: AddressParts): string {
  const { number, street, unit, city, state, zip } = parts;
  return [[number, street, unit], [city], [state, zip]]
    .map((words) => words.filter(Boolean).join(" "))
    .filter(Boolean)
    .join(", ");
}
