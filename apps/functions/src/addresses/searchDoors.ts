import {
  isAdmin,
  isDirection,
  splitAddress,
  streetName,
  tidyAddress,
} from "@hailstep/domain";
import type { Door } from "@hailstep/domain";
import { cellOf } from "@hailstep/geo";
import { capitalize, uniq } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { tableRef } from "../core";
import type { Handler } from "../core";
import type { RowTarget } from "../rows";
import { bookRef, storedHouses } from "./book/Book";

const MAX_READ = 30;
const MAX_PLACES = 6;

async function blocksWith(target: RowTarget, text: string): Promise<string[]> {
  const { number, street } = splitAddress(text);
  // A town may follow the street with no comma, so each start of it is tried.
  const words = street.split(" ").slice(0, 8);
  const names = words.map((_, end) =>
    streetName(words.slice(0, end + 1).join(" ")),
  );
  const { docs } = await bookRef(target)
    .where("streets", "array-contains-any", uniq(names))
    .limit(MAX_READ)
    .get();
  return docs
    .filter((row) =>
      storedHouses(row).some(
        ({ address }) =>
          address.startsWith(number.toUpperCase()) &&
          names.includes(streetName(splitAddress(address).street)),
      ),
    )
    .map((row) => row.get("block"));
}

/** The usual ways to write a ten-digit number. */
function phoneForms(text: string): string[] {
  const digits = text.replace(/\D/g, "").replace(/^1/, "");
  if (digits.length !== 10 || /[a-z]/i.test(text)) return [];
  return [
    "$1$2$3",
    "+1$1$2$3",
    "($1) $2-$3",
    "$1-$2-$3",
    "$1.$2.$3",
    "$1 $2 $3",
  ].map((form) => digits.replace(/(...)(...)(....)/, form));
}

/** Up to the street's first word: its type can be spelled in several ways. */
function addressStart(number: string, street: string): string {
  const words = street.split(" ");
  const start = words.slice(0, isDirection(words[0] ?? "") ? 2 : 1);
  return street ? tidyAddress([number, ...start].join(" ")) : `${number} `;
}

async function cellsWith(
  { db, workspace }: RowTarget,
  text: string,
): Promise<string[]> {
  const pins = tableRef(db, workspace.id, "pins").select(
    "lat",
    "lng",
    "address",
  );
  const read = async (query: Query): Promise<Door[]> =>
    (await query.limit(MAX_READ).get()).docs.map((pin) => pin.data() as Door);
  const starting = (field: string, start: string): Promise<Door[]> =>
    read(pins.where(field, ">=", start).where(field, "<", `${start}\uFFFF`));

  const { number, street } = splitAddress(text);
  const phones = phoneForms(text);
  let doors: Door[];
  if (phones.length > 0) {
    doors = await read(pins.where("contact.phone", "in", phones));
  } else if (number) {
    // A metro has one number on many streets, so the street as typed goes first.
    const asTyped = await starting("address", addressStart(number, street));
    doors =
      asTyped.length > 0 ? asTyped : await starting("address", `${number} `);
    doors = doors.filter(({ address }) =>
      streetName(splitAddress(address ?? "").street).startsWith(
        streetName(street),
      ),
    );
  } else {
    const names = uniq([
      text,
      text.toUpperCase(),
      text.replace(/\S+/g, capitalize),
    ]);
    doors = (
      await Promise.all(names.map((name) => starting("contact.name", name)))
    ).flat();
  }
  return doors.map((door) => cellOf(door));
}

/** Where a search would find more than a phone holds. A rep's holds all their pins. */
export const searchDoors: Handler<"searchDoors"> = async (
  { text },
  context,
) => {
  const [blocks, cells] = await Promise.all([
    blocksWith(context, text),
    isAdmin(context.membership) ? cellsWith(context, text) : [],
  ]);
  return {
    blocks: uniq(blocks).slice(0, MAX_PLACES),
    cells: uniq(cells).slice(0, MAX_PLACES),
  };
};
