import { FORMAT, INVITE_DAYS } from "@hailstep/domain";
import type { InviteResult } from "@hailstep/domain";
import { addHours } from "date-fns/addHours";
import { chunk, uniq } from "es-toolkit";
import { accountRef } from "../accounts/Users";
import { stageActivity } from "../company/Activity";
import { Refusal, membershipRef, refuseWhilePaused, spend } from "../core";
import type { Handler, Limit, MemberContext } from "../core";
import { asAdmin } from "./AsAdmin";
import { inviteWriter } from "./InviteMail";
import type { InviteWriter } from "./InviteMail";
import { hashOfCode, inviteIdOf, inviteRef, newInviteCode } from "./Invites";
import type { StoredInvite } from "./Invites";

const DAY = 24 * 60;
const BY_SENDER: Limit = { name: "invites by user", most: 200, minutes: DAY };
const BY_WORKSPACE: Limit = {
  name: "invites by team",
  most: 1000,
  minutes: DAY,
};
const BY_INVITEE: Limit = { name: "invites by e-mail", most: 5, minutes: 60 };
const MAILS_AT_ONCE = 10;

type Mailed = InviteResult & { id: string; code: string };

async function isMember(
  { db, workspace }: MemberContext,
  email: string,
): Promise<boolean> {
  const account = await accountRef(db, email).get();
  if (!account.exists) return false;
  const ref = membershipRef(db, workspace.id, account.get("userId"));
  return (await ref.get()).get("active") === true;
}

async function mailInvite(
  context: MemberContext,
  email: string,
  write: InviteWriter,
): Promise<Mailed> {
  const { workspace, mailer } = context;
  const id = inviteIdOf(context, workspace.id, email);
  const code = newInviteCode();
  const ended = (outcome: Mailed["outcome"]): Mailed => ({
    id,
    email,
    code,
    outcome,
  });
  if (await isMember(context, email)) return ended("already_member");
  try {
    await spend(context, BY_INVITEE, id);
    await mailer.send({ to: email, ...write(code) });
    return ended("sent");
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return ended(
      error.reason === "rate_limited" ? error.reason : "mail_failed",
    );
  }
}

/** Mail goes first, so one that fails leaves an earlier code as it was. */
export const sendInvites: Handler<"sendInvites"> = async (input, context) => {
  const { workspaceId, role, language } = input;
  const emails = uniq(input.emails);
  refuseWhilePaused(context.workspace);
  const write = await inviteWriter(context, language);
  await spend(context, BY_SENDER, context.userId, emails.length);
  await spend(context, BY_WORKSPACE, workspaceId, emails.length);

  const results: Mailed[] = [];
  for (const some of chunk(emails, MAILS_AT_ONCE)) {
    const mailed = await Promise.all(
      some.map((email) => mailInvite(context, email, write)),
    );
    await asAdmin(context, [], async (transaction) => {
      for (const { id, email, code, outcome } of mailed) {
        if (outcome !== "sent") continue;
        const invite: StoredInvite = {
          id,
          workspaceId,
          email,
          role,
          language,
          codeHash: hashOfCode(context, code),
          expiresAt: addHours(context.now(), 24 * INVITE_DAYS).toISOString(),
          status: "pending",
          invitedBy: context.userId,
          acceptedAt: null,
        };
        transaction.set(inviteRef(context, id), { ...invite, format: FORMAT });
        stageActivity(transaction, context, { kind: "invited", inviteId: id });
      }
    });
    results.push(...mailed);
  }
  return { results: results.map(({ email, outcome }) => ({ email, outcome })) };
};
