import type { Assignment } from "@hailstep/domain";
import { cellOf } from "@hailstep/geo";
import { isEqual } from "es-toolkit";
import { tableRef, untilUncontended } from "../../core";
import { runLater } from "../../jobs";
import type { RowTarget } from "../../rows";
import { stageScopes } from "../../territories/MemberScopes";
import { placePins } from "../../territories/placePins";
import type { Files } from "./Pairs";
import { restoredPlacer, restoredRows } from "./Restored";

/** Long enough to name a town, and short enough that a job can list them all. */
const COVER_LENGTH = 4;

/** Gives each member the tokens of the restored territories that name them. */
export async function resetScopes(
  files: Files,
  { db, workspace }: RowTarget,
): Promise<void> {
  const assignments: Assignment[] = [];
  for await (const { id, row } of restoredRows(files, "territories")) {
    assignments.push({ id, repIds: row?.repIds ?? [] });
  }
  await untilUncontended(async () => {
    const members = await tableRef(db, workspace.id, "memberships").get();
    const batch = db.batch();
    stageScopes(batch, members.docs, assignments);
    await batch.commit();
  });
}

/** A backup made while a territory was being redrawn holds pins not yet moved. */
export async function placeStrayPins(
  files: Files,
  workspaceId: string,
): Promise<void> {
  const place = await restoredPlacer(files);
  const cover = new Set<string>();
  for await (const { row: pin } of restoredRows(files, "pins")) {
    if (pin && !isEqual(pin.territoryIds, place(pin).territoryIds)) {
      cover.add(cellOf(pin).slice(0, COVER_LENGTH));
    }
  }
  if (cover.size === 0) return;
  const params = { workspaceId, cover: [...cover], isSecondLook: true };
  await runLater(files.server, placePins, params);
}
