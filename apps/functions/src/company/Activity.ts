import { FORMAT } from "@hailstep/domain";
import type { Activity, Deed } from "@hailstep/domain";
import { v7 as timeOrderedId } from "uuid";
import { tableRef } from "../core";
import type { Server } from "../core";
import type { Writer } from "../rows";

export type Doer = Pick<Server, "db" | "now"> & {
  userId: string;
  workspace: { id: string };
};

/** Adds a line to the activity log, in the commit that does the deed. */
export function stageActivity(
  writer: Pick<Writer, "create">,
  { db, now, userId, workspace }: Doer,
  deed: Deed,
): void {
  const id = timeOrderedId();
  const at = now().toISOString();
  const entry: Activity = { id, actorId: userId, at, deed };
  const ref = tableRef(db, workspace.id, "activity").doc(id);
  writer.create(ref, { ...entry, format: FORMAT });
}

/** Logs a deed that writes nothing else. */
export async function logActivity(doer: Doer, deed: Deed): Promise<void> {
  const batch = doer.db.batch();
  stageActivity(batch, doer, deed);
  await batch.commit();
}
