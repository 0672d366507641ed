import type { z } from "zod";
import { splitAddress } from "../addresses/AddressParts";
import { streetWords } from "../addresses/Words";
import { doorSchema, idSchema } from "../core";
import type { Deal } from "../deals";
import type { Pin } from "../pins";

/** A door whose pin only backups still hold. */
export const deletedDoorSchema = doorSchema.extend({ pinId: idSchema });
export type DeletedDoor = z.infer<typeof deletedDoorSchema>;

const SHORTEST_PHONE = 7;

type Matcher = { pin(pin: Pin): boolean; deal(deal: Deal): boolean };

const digitsOf = (phone: string): string => phone.replace(/\D/g, "").slice(-10);

/** Finds a homeowner by a typed address, name, phone or e-mail. */
export function homeownerMatcher(text: string): Matcher {
  const { number, street } = splitAddress(text);
  // A pin may lack the town that is typed.
  const words = streetWords(number ? `${number} ${street}` : text);
  const digits = digitsOf(text);

  function matches(
    phone = "",
    ...texts: (string | null | undefined)[]
  ): boolean {
    const known = streetWords([phone, ...texts].join(" "));
    return (
      words.every((word) => word !== "" && known.includes(word)) ||
      (digits.length >= SHORTEST_PHONE && digitsOf(phone).endsWith(digits))
    );
  }
  return {
    pin: ({ address, contact, lead }) =>
      matches(contact?.phone, contact?.name, lead?.email, address),
    deal: (deal) =>
      matches(deal.contactPhone, deal.contactName, deal.contactEmail),
  };
}
