import { sortBy } from "es-toolkit";
import type { Handler } from "../core";
import { openInvites, statusAt } from "./Invites";
import type { StoredInvite } from "./Invites";
import { readRoster } from "./Roster";

/** What admins know of the team beyond the names that every member has. */
export const listTeam: Handler<"listTeam"> = async (_, context) => {
  const [{ emails }, open] = await Promise.all([
    readRoster(context),
    openInvites(context).get(),
  ]);
  const invites = open.docs
    .map((stored) => stored.data() as StoredInvite)
    .map((invite) => ({ ...invite, status: statusAt(invite, context.now()) }));
  return { emails, invites: sortBy(invites, ["email"]) };
};
