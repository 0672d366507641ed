import { anyTable, hangingTables, remove, update } from "@hailstep/domain";
import type { Rows, TableName, View, Write } from "@hailstep/domain";
import { Refusal, refuseWhilePaused, tableRef } from "../core";
import type { Handler } from "../core";
import { removePhotoFiles } from "../photos";
import { commitRows } from "../rows";
import type { RowTarget } from "../rows";
import { stageActivity } from "./Activity";
import { startTidying } from "./backups/TidyBackups";
import { stageErasure } from "./Erasures";

function erase<T extends TableName>(table: T, row: Rows[T]): Write[] {
  const left = anyTable(table).erased?.(row);
  if (left === undefined) return [];
  return [left ? update(table, left as Rows[T]) : remove(table, row)];
}

function erasingWrites(view: View, pinId: string): Write[] {
  const pin = view.get("pins", pinId);
  const hanging = hangingTables.flatMap((table) =>
    view.find(table, pinId).flatMap((row) => erase(table, row)),
  );
  return pin ? [...erase("pins", pin), ...hanging] : hanging;
}

/** A deleted pin may live on in backups, and so may its photos' files. */
async function wasEverHere(
  { db, workspace }: RowTarget,
  pinId: string,
): Promise<boolean> {
  if ((await tableRef(db, workspace.id, "pins").doc(pinId).get()).exists) {
    return true;
  }
  const tombstones = tableRef(db, workspace.id, "tombstones")
    .where("table", "==", "pins")
    .where("rowId", "==", pinId);
  return !(await tombstones.limit(1).get()).empty;
}

/** The door and what was counted there stay. The person and the photos go. */
export const eraseHomeowner: Handler<"eraseHomeowner"> = async (
  { workspaceId, pinId },
  context,
) => {
  refuseWhilePaused(context.workspace);
  if (!(await wasEverHere(context, pinId))) throw new Refusal("not_found");
  // Once before, so that a media store which is down leaves no erasure half done,
  // and once after, for an upload that landed meanwhile.
  async function removeFiles(): Promise<void> {
    while (await removePhotoFiles(context, workspaceId, pinId));
  }
  await removeFiles();
  await commitRows(context, (view, batch) => {
    stageErasure(batch, context.db, workspaceId, { pinIds: [pinId] });
    stageActivity(batch, context, { kind: "homeowner_erased", pinId });
    return view.resolve(() => erasingWrites(view, pinId));
  });
  await startTidying(context, { workspaceId });
  await removeFiles();
  return {};
};
