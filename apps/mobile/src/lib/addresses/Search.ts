import { plainWords, spellingsOf, unpinnedHouses } from "@hailstep/domain";
import type { House, Pin } from "@hailstep/domain";
import { partition } from "es-toolkit";
import MiniSearch from "minisearch";

const MAX_RESULTS = 50;
/** A house number, and not the "5th" of "5th Ave". */
const NUMBER = /^(?!\d+(?:st|nd|rd|th)\b)\d[^\s,]*/i;

type Found = Pin | House;
export type Results = { pins: Pin[]; houses: House[] };

const numberOf = (address: string | null): string =>
  NUMBER.exec(address ?? "")?.[0] ?? "";

/**
 * Finds doors by any start of their words, however a street's are shortened.
 * Each street is indexed once, not each house, which keeps a county quick.
 */
export function doorSearch<Door extends Found>(
  doors: readonly Door[],
): (query: string) => Door[] {
  const byText = new Map<string, Door[]>();
  for (const door of doors) {
    const street = door.address?.slice(numberOf(door.address).length) ?? "";
    const text =
      "contact" in door ? `${door.contact?.name ?? ""} ${street}` : street;
    const others = byText.get(text);
    if (others) others.push(door);
    else byText.set(text, [door]);
  }
  const index = new MiniSearch<{ id: string }>({
    fields: ["id"],
    tokenize: plainWords,
    processTerm: spellingsOf,
    searchOptions: {
      combineWith: "AND",
      processTerm: (word) => word,
      // The "n" of "n main" is a whole word, and not the start of "Norman".
      prefix: (word, place, all) => word.length > 2 || place === all.length - 1,
    },
  });
  index.addAll([...byText.keys()].map((id) => ({ id })));

  function withWords(words: string): readonly Door[] {
    if (plainWords(words).length === 0) return doors;
    const exact = index.search(words);
    const found =
      exact.length > 0
        ? exact
        : index.search(words, {
            fuzzy: (word) => word.length > 3 && !/\d/.test(word) && 1,
          });
    return found.flatMap(({ id }) => byText.get(id) ?? []);
  }

  return (query) => {
    const number = numberOf(query).toUpperCase();
    if (!number)
      return plainWords(query).length > 0 ? [...withWords(query)] : [];
    const numbered = withWords(query.slice(number.length)).filter(
      ({ address }) =>
        address?.slice(0, number.length).toUpperCase() === number,
    );
    return partition(
      numbered,
      (door) => numberOf(door.address).length === number.length,
    ).flat();
  };
}

function withPhone(pins: readonly Pin[], query: string): Pin[] {
  const digits = query.replace(/\D/g, "").replace(/^1(?=\d{10})/, "");
  if (digits.length < 4 || /[a-z]/i.test(query)) return [];
  return pins.filter(({ contact }) =>
    contact?.phone.replace(/\D/g, "").includes(digits),
  );
}

/** The pins found by words or phone, and the houses found that have no pin. */
export function resultsOf(
  query: string,
  allPins: readonly Pin[],
  found: Results,
): Results {
  const pins = [...new Set([...found.pins, ...withPhone(allPins, query)])];
  return {
    pins: pins.slice(0, MAX_RESULTS),
    houses: unpinnedHouses(
      found.houses.slice(0, MAX_RESULTS + pins.length),
      pins,
    ).slice(0, MAX_RESULTS),
  };
}
