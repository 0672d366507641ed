import type { Workspace } from "@hailstep/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { workspaceRef } from "./Paths";
import { Refusal } from "./Refusal";

export async function readWorkspace(
  db: Firestore,
  id: string,
  transaction?: Transaction,
): Promise<Workspace | undefined> {
  const ref = workspaceRef(db, id);
  return (await (transaction?.get(ref) ?? ref.get())).data() as
    Workspace | undefined;
}

export function refuseWhilePaused(workspace: Workspace | undefined): void {
  if (workspace?.pausedBy) throw new Refusal("paused");
}
