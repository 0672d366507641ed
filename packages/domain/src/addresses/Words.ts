import { deburr, uniq } from "es-toolkit";
import streetTypes from "street-types";

type Spellings = [short: string, ...others: string[]];

function spellings(list: string): Spellings[] {
  return list.split(/,\s+/).map((words) => words.split(" ") as Spellings);
}

const DIRECTIONS = spellings(
  `n north, s south, e east, w west,
  ne northeast, nw northwest, se southeast, sw southwest`,
);
const OTHERS = spellings(
  `1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth,
  7th seventh, 8th eighth, 9th ninth, 10th tenth,
  st street saint, i interstate ih, co county`,
);
const TYPES = streetTypes.map(
  ({ standardAbbr, suffix, abbrs }) =>
    [standardAbbr, suffix, ...abbrs].map((word) =>
      word.trim().toLowerCase(),
    ) as Spellings,
);

const SPELLINGS = new Map(
  [...TYPES, ...DIRECTIONS, ...OTHERS].flatMap((words) =>
    words.map((word) => [word, words] as const),
  ),
);
const SHORT_DIRECTIONS = new Set(DIRECTIONS.map(([short]) => short));
const SHORT_TYPES = new Set(TYPES.map(([short]) => short));

/** A text without case or accents. Most have none, and skip the slow part. */
export function plainText(text: string): string {
  return (/[^ -~]/.test(text) ? deburr(text) : text).toLowerCase();
}

/** A text's words, without case, accents or punctuation. */
export function plainWords(text: string): string[] {
  return plainText(text)
    .replace(/['’]|\.(?=[a-z]\b)/g, "")
    .split(/[^a-z0-9\u00c0-\u1fff\u3040-\uffff]+/)
    .filter(Boolean);
}

/** A plain word as the Postal Service shortens it: "north" is "n". */
function shortForm(word: string): string {
  return SPELLINGS.get(word)?.[0] ?? word;
}

/** Every way to write a plain word: "st", "street", "str" and so on. */
export function spellingsOf(word: string): string[] {
  return uniq(SPELLINGS.get(word) ?? [word]);
}

export function isStreetType(text: string): boolean {
  return SHORT_TYPES.has(shortForm(plainWords(text).join("")));
}

export function isDirection(text: string): boolean {
  return SHORT_DIRECTIONS.has(shortForm(plainWords(text).join("")));
}

/** The words of a street, the same however it was spelled. */
export function streetWords(street: string): string[] {
  return plainWords(street)
    .map(shortForm)
    .join(" ")
    .replace(/\bco rd\b/, "cr")
    .replace(/\b(farm to market|fm)( rd)?\b/, "fm")
    .replace(/\bstate hwy\b/, "sh")
    .split(" ");
}

/** A street without its direction and type: "N Main St" is "main". */
export function streetName(street: string): string {
  const words = streetWords(street);
  const isAt = (index: number, kinds: Set<string>): boolean =>
    words.length > 1 && kinds.has(words.at(index) ?? "");
  if (isAt(0, SHORT_DIRECTIONS)) words.shift();
  if (isAt(-1, SHORT_DIRECTIONS)) words.pop();
  // Every type goes, so that "Park View" and "Park View Dr" have one name.
  while (isAt(-1, SHORT_TYPES)) words.pop();
  return words.join(" ");
}
