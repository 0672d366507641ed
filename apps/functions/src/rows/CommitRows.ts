import { settle } from "@hailstep/domain";
import type { Edit, Write } from "@hailstep/domain";
import { countBy } from "es-toolkit";
import type { WriteBatch } from "firebase-admin/firestore";
import { untilUncontended } from "../core/Contention";
import { keepPace } from "../core/Pace";
import { stageEdits } from "./RowWriter";
import type { RowTarget } from "./RowWriter";
import { StoreView } from "./StoreView";

/**
 * Commits the server's own writes, with all that follows from them, in one
 * batch. Where a row has changed meanwhile, `plan` runs again. It reads through
 * the view (`resolve`, `take`), and may add other documents to the batch.
 */
export function commitRows(
  target: RowTarget,
  plan: (view: StoreView, batch: WriteBatch) => Promise<Write[]>,
): Promise<Edit[]> {
  return untilUncontended(async () => {
    const start = performance.now();
    const view = new StoreView(target.db, target.workspace.id);
    const batch = target.db.batch();
    const writes = await plan(view, batch);
    const edits = await view.resolve(() => settle(writes, view));
    stageEdits(batch, target, edits, view);
    await batch.commit();
    const byTable = Object.values(countBy(edits, ({ table }) => table));
    await keepPace(Math.max(0, ...byTable), performance.now() - start);
    return edits;
  });
}
