import { isAdmin } from "@hailstep/domain";
import type { Membership, Workspace } from "@hailstep/domain";
import type { Transaction } from "firebase-admin/firestore";
import { Refusal, membershipRef, workspaceRef } from "../core";
import type { MemberContext } from "../core";

/**
 * A transaction that holds only while its caller is still an admin, so that two
 * admins cannot remove each other. `act` gets the active Memberships of `userIds`.
 */
export function asAdmin<Result>(
  { db, userId, workspace: { id } }: MemberContext,
  userIds: readonly string[],
  act: (
    transaction: Transaction,
    members: (Membership | undefined)[],
  ) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const [home, ...held] = await transaction.getAll(
      workspaceRef(db, id),
      ...[userId, ...userIds].map((member) => membershipRef(db, id, member)),
    );
    const workspace = home?.data() as Workspace | undefined;
    const [caller, ...members] = held.map((stored) =>
      stored.get("active") ? (stored.data() as Membership) : undefined,
    );
    if (!caller || workspace?.deletedAt !== null) {
      throw new Refusal("not_member");
    }
    if (!isAdmin(caller)) throw new Refusal("admins_only");
    return act(transaction, members);
  });
}

/** A member whom an admin may alter: any but the owner. */
export function alterable(member: Membership | undefined): Membership {
  if (!member) throw new Refusal("assignee_unknown");
  if (member.role === "owner") throw new Refusal("owner_stays");
  return member;
}
