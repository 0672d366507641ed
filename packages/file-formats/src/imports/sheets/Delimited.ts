import { maxBy, sum } from "es-toolkit";
import Papa from "papaparse";
import { FileProblem } from "../FileProblem";
import { textOf } from "../Stream";
import type { Piece, Stream } from "../Stream";
import type { Sheet, SheetRow } from "./Sheet";
import { countKnownHeaders, tableSheet } from "./Table";

const DELIMITERS = ["\t", ";", "|", ","];
/** A row longer than this has a quotation mark that never closes. */
const MAX_ROW_LENGTH = 2_000_000;

/** The delimiter that gives known column names, or else splits the most lines. */
function findDelimiter(head: string): string {
  const scoreOf = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(head, { delimiter, preview: 40 });
    const split = data.filter((cells) => cells.length > 1);
    const known = Math.max(0, ...split.map(countKnownHeaders));
    const cells = sum(split.map(({ length }) => length));
    return known * 100 + split.length + cells / 1e5;
  };
  return maxBy(DELIMITERS, scoreOf) ?? ",";
}

function* rowsOf(
  stream: Stream,
  delimiter: string,
): Iterable<Piece<SheetRow[]>> {
  // After a space, Papa Parse would take an opening quotation mark for text.
  const paddedQuote = new RegExp(
    `([${delimiter}]) +"(?![${delimiter}"\\n]|$)`,
    "g",
  );
  let rest = "";
  let line = 0;

  function parse(more: string, isLast: boolean): SheetRow[] {
    const text = (rest + more)
      .replace(/\r\n|\r(?!$)/g, "\n")
      .replace(paddedQuote, '$1"');
    const parser = new Papa.Parser({ delimiter, newline: "\n" });
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(
      text,
      0,
      !isLast,
    );
    rest = text.slice(meta.cursor);
    // A stray quotation mark does harm only where it swallows the next rows.
    const runaway = errors.find(({ row = 0 }) =>
      data[row]?.some((cell) => cell.includes("\n")),
    );
    if (runaway || rest.length > MAX_ROW_LENGTH) {
      const row = runaway?.row ?? data.length;
      throw new FileProblem("file_bad_quote", { line: line + row + 1 });
    }
    return data.map((cells) => ({ line: ++line, cells }));
  }

  for (const { data, share } of textOf(stream)) {
    yield { data: parse(data, false), share };
  }
  yield { data: parse("\n", true), share: 1 };
}

export function delimitedSheet(stream: Stream, head: string): Sheet {
  const delimiter = findDelimiter(head.replace(/\r\n?/g, "\n"));
  return tableSheet(stream.name, () => rowsOf(stream, delimiter));
}
