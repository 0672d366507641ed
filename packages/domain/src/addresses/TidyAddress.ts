import { joinAddress, splitAddress } from "./AddressParts";

const CAPITALS = /^(?:[ns][ew]|us|fm|sh|sr|cr|ih|po|ii+|\d+[a-z]|[a-z]\d.*)$/;

function capitalised(word: string): string {
  if (CAPITALS.test(word)) return word.toUpperCase();
  return word.replace(/^(mc|o')?(.)/, (_, prefix = "", initial: string) =>
    [
      prefix.charAt(0).toUpperCase(),
      prefix.slice(1),
      initial.toUpperCase(),
    ].join(""),
  );
}

/** Text in mixed case was written with care, and is left alone. */
function recased(text: string): string {
  const lower = text.toLowerCase();
  const isOneCase = text === lower || text === text.toUpperCase();
  return isOneCase ? lower.replace(/[^\s#.-]+/g, capitalised) : text;
}

/** A county's "393 POPLAR LN,FATE,TX" as an envelope would have it. */
export function tidyAddress(address: string): string {
  const parts = splitAddress(address);
  const tidy = joinAddress({
    ...parts,
    number: parts.number.toUpperCase(),
    street: recased(parts.street),
    unit: recased(parts.unit),
    city: recased(parts.city),
  });
  return (tidy || address).slice(0, 200).trim();
}
