import type { WorkspaceSummary } from "@hailstep/domain";
import { subMinutes } from "date-fns/subMinutes";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { v4 as uuid } from "uuid";
import { accountRef, signIn, userFor } from "../accounts/Users";
import { stageActivity } from "../company/Activity";
import { Refusal, readStanding, refuseWhilePaused } from "../core";
import type { Handler, Server } from "../core";
import { hashOfCode, statusAt } from "./Invites";
import type { StoredInvite } from "./Invites";
import { newMembership, saveMemberships } from "./Memberships";

const REPEAT_MINUTES = 10;

/** The hashes that an invite has before this attempt, and after it. */
type Hashes = { unused: string; used: string };

/** The invite, if it is pending or was accepted by this attempt just now. */
function usable(
  invite: StoredInvite | undefined,
  hashes: Hashes,
  now: Date,
): StoredInvite {
  const lately = subMinutes(now, REPEAT_MINUTES).toISOString();
  const isUnused =
    invite?.codeHash === hashes.unused && statusAt(invite, now) === "pending";
  const isRepeat =
    invite?.codeHash === hashes.used && (invite.acceptedAt ?? "") > lately;
  if (!invite || !(isUnused || isRepeat)) throw new Refusal("invite_invalid");
  return invite;
}

async function join(
  transaction: Transaction,
  server: Server & { userId: string },
  ref: DocumentReference,
  hashes: Hashes,
): Promise<WorkspaceSummary> {
  const { db, now, userId } = server;
  const stored = (await transaction.get(ref)).data() as
    StoredInvite | undefined;
  const { workspaceId, role, status } = usable(stored, hashes, now());
  const held = await readStanding(db, { workspaceId, userId }, transaction);
  const { workspace } = held;
  let { membership } = held;
  if (!workspace || workspace.deletedAt) throw new Refusal("invite_invalid");

  if (status === "pending") {
    refuseWhilePaused(workspace);
    if (!membership?.active) {
      membership = newMembership(workspaceId, userId, role, now());
      await saveMemberships(transaction, { db, workspace }, [membership]);
      stageActivity(transaction, { ...server, workspace }, { kind: "joined" });
    }
    transaction.update(ref, {
      status: "accepted",
      codeHash: hashes.used,
      acceptedAt: now().toISOString(),
    });
  }
  if (!membership?.active) throw new Refusal("invite_invalid");
  return { ...workspace, role: membership.role };
}

/** The code proves the address that it was sent to, so it also signs in. */
export const acceptInvite: Handler<"acceptInvite"> = async (input, context) => {
  const { db, now } = context;
  const hashes = {
    unused: hashOfCode(context, input.code),
    used: hashOfCode(context, input.code, input.attemptId ?? uuid()),
  };
  const { docs } = await db
    .collectionGroup("invites")
    .where("codeHash", "in", [hashes.unused, hashes.used])
    .get();
  const [found] = docs;
  if (!found) throw new Refusal("invite_invalid");
  const { email } = usable(found.data() as StoredInvite, hashes, now());

  if (input.onlyFor) {
    const account = await accountRef(db, email).get();
    if (account.get("userId") !== input.onlyFor) {
      throw new Refusal("invite_for_another", { email });
    }
  }
  const user = await userFor(context, email);
  const workspace = await db.runTransaction((transaction) =>
    join(transaction, { ...context, userId: user.id }, found.ref, hashes),
  );
  return { ...(await signIn(context, user)), workspace };
};
