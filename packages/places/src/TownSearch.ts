import { boundsAround } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import timeZoneAt from "@photostructure/tz-lookup";
import { deburr, once, sortBy } from "es-toolkit";
import { townsIn } from "./Locality";
import { STATE_NAMES, labelOf, townList } from "./TownList";

const SHORT_FORMS = new Map([
  ["saint", "st"],
  ["fort", "ft"],
  ["mount", "mt"],
]);

function plain(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['‘’]/g, "")
    .replace(/[^a-z0-9]+/g, " ")
    .trim()
    .replace(/\w+(?= )/g, (word) => SHORT_FORMS.get(word) ?? word);
}

const searchable = once(() =>
  townList().towns.flatMap((town) => {
    if (!town.state) return [];
    const name = plain(town.name);
    const spellings = [town.state, STATE_NAMES.get(town.state) ?? ""].map(
      (state) => `${name} ${plain(state)}`,
    );
    return { town, name, spellings };
  }),
);

/**
 * Towns by the start of their name, with or without a state after it. Of those
 * that share a name, the ones in the searcher's time zone come first.
 */
export function searchTowns(
  text: string,
  timeZone: string,
  most: number,
): (LatLng & { name: string })[] {
  const typed = plain(text);
  if (!typed) return [];
  const matches = searchable()
    .filter(({ spellings }) => spellings.some((s) => s.startsWith(typed)))
    .map(({ town, name }) => ({
      town,
      isPartial: Number(name !== typed),
      isFar: Number(timeZoneAt(town.lat, town.lng) !== timeZone),
      // The list has no populations. A city shows by the suburbs around it.
      quietness: -townsIn(boundsAround(town, 15)).length,
    }));
  return sortBy(matches, ["isPartial", "isFar", "quietness"])
    .slice(0, most)
    .map(({ town }) => ({ name: labelOf(town), lat: town.lat, lng: town.lng }));
}
