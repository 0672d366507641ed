import { isTypedName } from "@hailstep/domain";
import type { User, Workspace } from "@hailstep/domain";
import { accountRef } from "../accounts/Users";
import { Refusal, codeOf, readStanding, readWorkspace, userRef } from "../core";
import type { Handler, UserContext } from "../core";
import { membershipsOf } from "../team/Memberships";
import { NO_HEIR, takeOffTeam } from "../team/Removal";
import { stageActivity } from "./Activity";
import { startTidying } from "./backups/TidyBackups";
import { stageErasure } from "./Erasures";

function refuseOwner(userId: string, workspace: Workspace | undefined): void {
  if (workspace?.ownerId === userId && !workspace.deletedAt) {
    throw new Refusal("owns_workspace");
  }
}

async function leave(context: UserContext, workspaceId: string): Promise<void> {
  const { db, userId } = context;
  await db.runTransaction(async (transaction) => {
    const held = await readStanding(db, { workspaceId, userId }, transaction);
    const { workspace, membership: member } = held;
    if (!workspace || !member) return;
    refuseOwner(userId, workspace);
    const there = { ...context, workspace };
    await takeOffTeam(transaction, there, member, NO_HEIR);
    stageErasure(transaction, db, workspaceId, { userIds: [userId] });
    stageActivity(transaction, there, { kind: "account_deleted" });
  });
  await startTidying(context, { workspaceId });
}

/** Invites hold the address, in workspaces that they never joined too. */
async function deleteInvites(
  context: UserContext,
  email: string,
): Promise<void> {
  const { db } = context;
  const invites = db.collectionGroup("invites").where("email", "==", email);
  for (const invite of (await invites.get()).docs) {
    const workspaceId: string = invite.get("workspaceId");
    const batch = db.batch().delete(invite.ref);
    stageErasure(batch, db, workspaceId, { inviteIds: [invite.id] });
    await batch.commit();
    await startTidying(context, { workspaceId });
  }
}

/** The profile goes last, so that a call which breaks can be made again. */
export const deleteAccount: Handler<"deleteAccount"> = async (
  { typedEmail },
  context,
) => {
  const { db, auth, userId } = context;
  const profile = userRef(db, userId);
  const { email } = (await profile.get()).data() as User;
  if (!isTypedName(typedEmail, email)) throw new Refusal("typed_wrong");
  const { docs } = await membershipsOf(db, userId).get();
  for (const held of docs) {
    refuseOwner(userId, await readWorkspace(db, held.get("workspaceId")));
  }

  // Each team's copy of the name is taken from the profile.
  await profile.update({ displayName: "" });
  await deleteInvites(context, email);
  for (const held of docs) {
    await leave(context, held.get("workspaceId"));
  }

  await db.recursiveDelete(profile.collection("inbox"));
  await auth.deleteUser(userId).catch((error: unknown) => {
    if (codeOf(error) !== "auth/user-not-found") throw error;
  });
  await db.batch().delete(accountRef(db, email)).delete(profile).commit();
  return {};
};
