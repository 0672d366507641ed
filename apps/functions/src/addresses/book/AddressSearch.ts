import {
  plainWords,
  sameDoorFinder,
  splitAddress,
  streetName,
  streetWords,
  unitKey,
} from "@hailstep/domain";
import type { AddressParts, House, Lead } from "@hailstep/domain";
import { haversineMiles } from "@hailstep/geo";
import { chunk, compact, groupBy, isEqual, isSubset, range } from "es-toolkit";
import { matchingAny } from "../../core";
import type { RowTarget } from "../../rows";
import { bookRef, storedHouses } from "./Book";

const ROWS_AT_ONCE = 50;
const MAX_STREET_WORDS = 5;
/** The flats of one address lie within this. Namesakes farther apart are not guessed at. */
const ONE_SITE_MILES = 0.5;

type Candidate = { house: House; parts: AddressParts };
type Test = (candidate: Candidate) => boolean;

const keyOf = ({ number, street }: AddressParts): string =>
  `${unitKey(number)} ${streetName(street)}`;

/** The ZIP or the town agrees, or there is neither to compare. */
function isInSameTown(wanted: AddressParts, held: AddressParts): boolean {
  const verdicts = (["zip", "city"] as const)
    .filter((part) => wanted[part] && held[part])
    .map((part) => isEqual(plainWords(wanted[part]), plainWords(held[part])));
  const isOtherState =
    wanted.state && held.state && wanted.state !== held.state;
  return !isOtherState && (verdicts.length === 0 || verdicts.includes(true));
}

function bestOf(
  wanted: AddressParts,
  namesakes: Candidate[],
): House | undefined {
  const words = streetWords(wanted.street);
  const narrowings: Test[] = [
    ({ parts }) => isEqual(streetWords(parts.street), words),
    ({ parts }) => parts.zip === wanted.zip,
    ({ parts }) => unitKey(parts.unit) === unitKey(wanted.unit),
  ];
  // "123 Main" may be "123 N Main St". "123 Main Ave" may not.
  let left = namesakes.filter(
    ({ parts }) =>
      isSubset(streetWords(parts.street), words) && isInSameTown(wanted, parts),
  );
  for (const test of narrowings) if (left.some(test)) left = left.filter(test);

  const [first] = left;
  const isAlike: Test = ({ house, parts }) =>
    parts.street === first?.parts.street &&
    haversineMiles(house, first.house) < ONE_SITE_MILES;
  return left.every(isAlike) ? first?.house : undefined;
}

/** With no comma, any of the first words may be the one that the town follows. */
function townReadings(address: string): AddressParts[] {
  if (address.includes(",")) return [];
  const words = address.split(" ");
  return range(2, Math.min(words.length, MAX_STREET_WORDS + 2)).map((end) =>
    splitAddress(
      `${words.slice(0, end).join(" ")}, ${words.slice(end).join(" ")}`,
    ),
  );
}

/** Reads the streets of these leads, and gives the way to find each one's house. */
export async function houseFinder(
  target: RowTarget,
  leads: readonly Lead[],
): Promise<(lead: Lead) => House | undefined> {
  const wanted = compact(leads.map(({ address }) => address)).flatMap(
    (address) => [splitAddress(address), ...townReadings(address)],
  );
  const numbers = new Set(wanted.map(({ number }) => parseInt(number, 10)));
  // Ids come first: a row that holds many of the streets is then fetched once.
  const rows = await matchingAny(
    wanted.map(({ street }) => streetName(street)),
    (some) =>
      bookRef(target).where("streets", "array-contains-any", some).select(),
  );
  const candidates: Candidate[] = [];
  for (const some of chunk(rows, ROWS_AT_ONCE)) {
    const stored = await target.db.getAll(...some.map(({ ref }) => ref));
    for (const house of stored.flatMap(storedHouses)) {
      if (!numbers.has(parseInt(house.address, 10))) continue;
      candidates.push({ house, parts: splitAddress(house.address) });
    }
  }

  const byKey = groupBy(candidates, ({ parts }) => keyOf(parts));
  const namesakesOf = (parts: AddressParts): Candidate[] =>
    (parts.number && byKey[keyOf(parts)]) || [];
  const inItsTown = (reading: AddressParts): House | undefined =>
    bestOf(
      reading,
      namesakesOf(reading).filter(
        ({ parts }) =>
          parts.city &&
          isEqual(plainWords(parts.city), plainWords(reading.city)),
      ),
    );

  return ({ address, place }) => {
    if (!address) return undefined;
    const parts = splitAddress(address);
    const namesakes = namesakesOf(parts);
    return place
      ? sameDoorFinder(namesakes.map(({ house }) => house))({
          ...place,
          address,
        })
      : (bestOf(parts, namesakes) ??
          townReadings(address).map(inItsTown).find(Boolean));
  };
}
