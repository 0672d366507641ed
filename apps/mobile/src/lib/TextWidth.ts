import { sumBy } from "es-toolkit";
import { Fonts } from "../constants";

type Face = { fontFamily: string; fontSize: number };

/** A letter's width against that of an "n". */
function shareOf(letter: string): number {
  if (/[mwMW]/.test(letter)) return 1.5;
  if (/[fiíjlrtI .,-]/.test(letter)) return 0.6;
  return /[A-Z]/.test(letter) ? 1.2 : 1;
}

/** About how wide a line of Archivo is, in points, before it is laid out. */
export function widthOf(line: string, { fontFamily, fontSize }: Face): number {
  const ems = fontFamily === Fonts.wide ? 0.68 : 0.58;
  return sumBy([...line], shareOf) * ems * fontSize;
}
