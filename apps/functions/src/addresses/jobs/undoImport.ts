import { remove } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { commitRows } from "../../rows";
import { editTerritories } from "../../territories/EditTerritories";
import { bookRef } from "../book/Book";
import { piecesRef } from "../book/Pieces";
import { pinsTakenBack } from "../lists/TakeBack";
import { partRef, readOutcome } from "../Parts";
import { importJob } from "./ImportJob";
import type { ImportContext } from "./ImportJob";

const DOCUMENTS_IN_COMMIT = 100;

/** Removes some of an import's houses, packed or waiting. False once none is left. */
async function removeHouses(
  context: ImportContext,
  importId: string,
): Promise<boolean> {
  let found = 0;
  await commitRows(context, async (view, batch) => {
    const [pieces = [], rows = []] = await Promise.all(
      [piecesRef(context).select(), bookRef(context)].map(async (all) => {
        const ours = all.where("importId", "==", importId);
        return (await ours.limit(DOCUMENTS_IN_COMMIT).get()).docs;
      }),
    );
    found = pieces.length + rows.length;
    pieces.forEach(({ ref }) => batch.delete(ref));
    return compact(rows.map((row) => view.take<"addressCells">(row))).map(
      (row) => remove("addressCells", row),
    );
  });
  return found > 0;
}

/** Removes those that have no reps, and counts the others. */
async function removeTerritories(
  context: ImportContext,
  ids: string[],
): Promise<number> {
  const kept = new Set<string>();
  await editTerritories(
    context,
    ids.map((id) => ({
      id,
      next(held) {
        if (!held?.repIds.length) return null;
        kept.add(id);
        return held;
      },
    })),
  );
  return kept.size;
}

/** Takes an import back, its last part first. Whatever has been worked on stays. */
export const undoImport = importJob({
  kind: "undoImport",
  states: ["takingBack", "takenBack"],
  async step(index, context, { importId }) {
    const { kind, parts: total } = await context.hold();
    if (kind === "addresses" && (await removeHouses(context, importId))) {
      return { next: index, done: index, total };
    }
    if (index >= total) return { next: null, done: total, total };

    const part = partRef(context, importId, total - 1 - index);
    const outcome = await readOutcome(part);
    const territories = kind === "boundaries" && {
      writes: [],
      kept: await removeTerritories(context, outcome.made),
    };
    await commitRows(context, async (view, batch) => {
      const record = await context.hold();
      const { writes, kept } =
        territories ||
        (await view.resolve(() => pinsTakenBack(view, record, outcome)));
      const counts = { ...record.counts, kept: record.counts.kept + kept };
      record.stage(batch.delete(part), { counts });
      return writes;
    });
    return { next: index + 1, done: index + 1, total };
  },
});
