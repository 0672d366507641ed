import type { CallOutput } from "@hailstep/domain";
import { range } from "es-toolkit";
import type { Handler } from "../core";
import { holdImport } from "./Imports";
import { partRef, readOutcome } from "./Parts";

const PARTS_IN_PAGE = 100;
const ENOUGH_ROWS = 5000;

/** A page of the rows that an import skipped, and of those that it could not place. */
export const readImportReport: Handler<"readImportReport"> = async (
  { importId, fromPart },
  context,
) => {
  const { parts } = await holdImport(context, importId);
  const page: CallOutput<"readImportReport"> = {
    skipped: [],
    unplaced: [],
    nextPart: null,
  };
  for (const part of range(
    fromPart,
    Math.min(parts, fromPart + PARTS_IN_PAGE),
  )) {
    const { skipped, unplaced } = await readOutcome(
      partRef(context, importId, part),
    );
    page.skipped = page.skipped.concat(skipped);
    page.unplaced.push(...unplaced.map((lead) => ({ ...lead, part })));
    page.nextPart = part + 1 < parts ? part + 1 : null;
    if (page.skipped.length + page.unplaced.length >= ENOUGH_ROWS) break;
  }
  return page;
};
