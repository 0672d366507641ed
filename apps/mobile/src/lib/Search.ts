import { deburr } from "es-toolkit";

/** A list longer than this gets a search box. */
export const FEW = 8;

/** Whether one of the texts holds what was typed, whatever its case and accents. */
export function matches(typed: string, ...texts: string[]): boolean {
  const plain = (text: string): string => deburr(text).toLowerCase().trim();
  return (
    typed === "" || texts.some((text) => plain(text).includes(plain(typed)))
  );
}
