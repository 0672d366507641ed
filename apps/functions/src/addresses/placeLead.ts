import { partition } from "es-toolkit";
import type { Handler } from "../core";
import { refuseWhilePaused } from "../core";
import { commitRows } from "../rows";
import { holdImport } from "./Imports";
import { leadWrites } from "./lists/LeadWrites";
import { partRef, readOutcome, stageParts } from "./Parts";

/** Makes the pin of a row that the address book could not place. */
export const placeLead: Handler<"placeLead"> = async (
  { importId, part, line, place },
  context,
) => {
  refuseWhilePaused(context.workspace);
  await commitRows(context, async (view, batch) => {
    const record = await holdImport(context, importId, ["done"]);
    const before = await readOutcome(partRef(context, importId, part));
    const [[lead], unplaced] = partition(
      before.unplaced,
      (row) => row.line === line,
    );
    if (!lead) return [];

    const leads = [{ ...lead, place }];
    const { writes, outcome } = await leadWrites(context, view, record, leads);
    const after = { ...before, unplaced };
    stageParts(batch, context, record, [outcome], { part, before, after });
    return writes;
  });
  return {};
};
