import { Refusal, refuseWhilePaused } from "../core";
import type { Handler } from "../core";
import { commitRows } from "../rows";
import { storePieces } from "./book/Pieces";
import { saveBoundaries } from "./Boundaries";
import { holdImport } from "./Imports";
import { leadWrites } from "./lists/LeadWrites";
import { stageParts } from "./Parts";

export const sendImportPart: Handler<"sendImportPart"> = async (
  { importId, part, houses, leads, boundaries, skipped },
  context,
) => {
  refuseWhilePaused(context.workspace);
  await commitRows(context, async (view, batch) => {
    const record = await holdImport(context, importId, ["sending"]);
    if (part < record.parts) return [];
    if (part > record.parts) throw new Refusal("malformed");

    const isList = record.kind === "leads" || record.kind === "doNotKnock";
    const listed = await leadWrites(context, view, record, isList ? leads : []);
    if (record.kind === "addresses") await storePieces(context, record, houses);
    const outcome =
      record.kind === "boundaries"
        ? await saveBoundaries(context, importId, boundaries)
        : listed.outcome;
    stageParts(batch, context, record, [
      { ...outcome, skipped: [...skipped, ...outcome.skipped] },
    ]);
    return listed.writes;
  });
  return {};
};
