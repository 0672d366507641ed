import { splitAddress } from "@hailstep/domain";
import type { AddressParts, Deal, Pin } from "@hailstep/domain";
import { compact, maxBy } from "es-toolkit";
import { yesOrNo } from "./Csv";
import type { Columns } from "./Csv";

type Person = {
  pin: Pin;
  name: string;
  phone: string;
  email: string;
  repId: string;
  place: AddressParts;
};

const LAST_NAME =
  /^(.+?)\s+((?:(?:de|del|la|los|van|von|der|st\.?)\s+)*[^\s,]+(?:,?\s+(?:jr|sr|ii|iii|iv)\.?)?)$/i;
const LAST_NAME_FIRST =
  /^([^,]+),\s*(?!\s|(?:jr|sr|ii|iii|iv|llc|inc)\b)(.+)$/i;

function splitName(name: string): { first: string; last: string } {
  const [, last, first] = LAST_NAME_FIRST.exec(name) ?? [];
  if (last && first) return { first, last };
  const parts = LAST_NAME.exec(name);
  return { first: parts?.[1] ?? name, last: parts?.[2] ?? "" };
}

/** A door's homeowner, if anything is known of them. Its newest deal knows best. */
export function contactsOf(pin: Pin, deals: readonly Deal[]): Person[] {
  const deal = maxBy(deals, ({ createdAt }) => Date.parse(createdAt));
  const name = deal?.contactName || (pin.contact?.name ?? "");
  const phone = deal?.contactPhone || (pin.contact?.phone ?? "");
  const email = deal?.contactEmail || (pin.lead?.email ?? "");
  if (!name && !phone && !email) return [];
  const repId = deal?.assigneeId ?? pin.knocks.at(-1)?.repId ?? pin.createdBy;
  const place = splitAddress(pin.address ?? "");
  return [{ pin, name, phone, email, repId, place }];
}

export const CONTACT_COLUMNS: Columns<Person> = {
  "First Name": ({ name }) => splitName(name).first,
  "Last Name": ({ name }) => splitName(name).last,
  "Display Name": ({ name }) => name,
  // A leading plus would be escaped as a formula, which importers do not undo.
  Phone: ({ phone }) => phone.replace(/^\+1[\s.-]*/, ""),
  Email: ({ email }) => email,
  "Address 1": ({ place }) => compact([place.number, place.street]).join(" "),
  "Address 2": ({ place }) => place.unit,
  City: ({ place }) => place.city,
  State: ({ place }) => place.state,
  "Postal Code": ({ place }) => place.zip,
  "Lead Status": ({ pin }) => pin.status,
  "Lead Owner": ({ repId }, names) => names.person(repId),
  Notes: ({ pin }) => pin.lead?.note,
  "Do Not Knock": ({ pin }) => yesOrNo(pin.doNotKnock),
  Latitude: ({ pin }) => pin.lat,
  Longitude: ({ pin }) => pin.lng,
};
