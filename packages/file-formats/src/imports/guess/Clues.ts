import { memoize, uniq } from "es-toolkit";
import { columnsNamed, isMailHeader } from "../Headers";
import type { Role } from "../Headers";
import { cellValue } from "../rows/Fields";
import type { Sheet } from "../sheets/Sheet";

type Test = (value: string, row: number) => boolean;

/** What a sheet's headers and first rows say of its columns. */
export type Clues = {
  valuesOf(column: number): string[];
  /** Whether a column has values, and most of them pass. */
  mostly(column: number, test: Test): boolean;
  /** The columns of that name whose values pass, and then the empty ones. */
  allNamed(role: Role, test?: Test, options?: { ofMail: boolean }): number[];
  /** The first of those. */
  named: Clues["allNamed"];
  /** The first column of any name whose values pass, a mailing address last. */
  holding(test: Test): number[];
};

export function cluesOf({ headers, sample }: Sheet): Clues {
  const valuesOf = memoize((column: number) =>
    sample.map((row) => cellValue(row, column)),
  );
  const countFilled = (column: number): number =>
    valuesOf(column).filter(Boolean).length;
  const mostly: Clues["mostly"] = (column, test) => {
    const passed = valuesOf(column).filter((v, row) => v && test(v, row));
    return passed.length > 0 && passed.length * 2 >= countFilled(column);
  };
  const allNamed: Clues["allNamed"] = (role, test, options) => {
    const columns = uniq(columnsNamed(role, headers, options));
    return [
      ...columns.filter((column) => mostly(column, test ?? Boolean)),
      ...columns.filter((column) => countFilled(column) === 0),
    ];
  };

  return {
    valuesOf,
    mostly,
    allNamed,
    named: (...asked) => allNamed(...asked).slice(0, 1),
    holding(test) {
      const isMail = (column: number): number =>
        Number(isMailHeader(headers[column] ?? ""));
      return [...headers.keys()]
        .filter((column) => mostly(column, test))
        .sort(
          (a, b) => isMail(a) - isMail(b) || countFilled(b) - countFilled(a),
        )
        .slice(0, 1);
    },
  };
}

/** The first of these guesses that found a column. */
export function firstFound(...guesses: number[][]): number[] {
  return guesses.find((columns) => columns.length > 0) ?? [];
}
