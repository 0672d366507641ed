import type { Membership, Workspace } from "@hailstep/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { membershipRef, workspaceRef } from "./Paths";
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

type HeldStanding = {
  workspace?: Workspace;
  membership?: Membership;
  /** The database's clock at that reading, in milliseconds. */
  readAt: number;
};

/** A workspace and a user's Membership of it, as of one moment. */
export async function readStanding(
  db: Firestore,
  { workspaceId, userId }: Pick<Membership, "workspaceId" | "userId">,
  transaction?: Transaction,
): Promise<HeldStanding> {
  const [home, own] = await (transaction ?? db).getAll(
    workspaceRef(db, workspaceId),
    membershipRef(db, workspaceId, userId),
  );
  return {
    workspace: home?.data() as Workspace | undefined,
    membership: own?.data() as Membership | undefined,
    readAt: own?.readTime.toMillis() ?? 0,
  };
}

export function refuseWhilePaused(workspace: Workspace | undefined): void {
  if (workspace?.pausedBy) throw new Refusal("paused");
}
