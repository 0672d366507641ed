import { sortBy } from "es-toolkit";
import { tableRef, userRef } from "../core";
import type { Handler } from "../core";
import { openInvites, statusAt } from "./Invites";
import type { StoredInvite } from "./Invites";

/** What admins know of the team beyond the names that every member has. */
export const listTeam: Handler<"listTeam"> = async (input, context) => {
  const { db, now } = context;
  const [members, open] = await Promise.all([
    tableRef(db, input.workspaceId, "memberships")
      .where("active", "==", true)
      .get(),
    openInvites(context).get(),
  ]);
  const users = await db.getAll(
    ...members.docs.map(({ id }) => userRef(db, id)),
  );
  const invites = open.docs
    .map((stored) => stored.data() as StoredInvite)
    .map((invite) => ({ ...invite, status: statusAt(invite, now()) }));
  return {
    emails: Object.fromEntries(users.map((u) => [u.id, u.get("email") ?? ""])),
    invites: sortBy(invites, ["email"]),
  };
};
