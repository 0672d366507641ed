import { z } from "zod";
import {
  languageSchema,
  signedInSchema,
  workspaceSummarySchema,
} from "../accounts";
import {
  emailSchema,
  idSchema,
  inWorkspace,
  nothing,
  startedJob,
} from "../core";
import {
  MAX_INVITES_AT_ONCE,
  givenRoleSchema,
  inviteCodeSchema,
  inviteSchema,
} from "./Invite";

const inviteResultSchema = z.object({
  email: z.string(),
  outcome: z.enum(["sent", "already_member", "rate_limited", "mail_failed"]),
});
export type InviteResult = z.infer<typeof inviteResultSchema>;

const aMember = inWorkspace.extend({ userId: idSchema });

export const teamCalls = {
  listTeam: {
    access: "admin",
    input: inWorkspace,
    output: z.object({
      /** Of active members, by user id. */
      emails: z.record(z.string(), z.string()),
      /** Those that are pending or have expired. */
      invites: z.array(inviteSchema),
    }),
  },
  /** An address that has an invite already is sent a new code in its place. */
  sendInvites: {
    access: "admin",
    input: inWorkspace.extend({
      emails: z.array(emailSchema).min(1).max(MAX_INVITES_AT_ONCE),
      role: givenRoleSchema,
      language: languageSchema.default("en"),
    }),
    output: z.object({ results: z.array(inviteResultSchema) }),
  },
  revokeInvite: {
    access: "admin",
    input: inWorkspace.extend({ inviteId: idSchema }),
    output: nothing,
  },
  acceptInvite: {
    access: "anyone",
    input: z.strictObject({
      code: inviteCodeSchema,
      /** Made on the device, which alone may repeat a call that timed out. */
      attemptId: z.uuid().nullish(),
      /** Refuses, and uses nothing up, if the invite is for someone else. */
      onlyFor: idSchema.nullish(),
    }),
    output: signedInSchema.extend({ workspace: workspaceSummarySchema }),
  },
  changeRole: {
    access: "admin",
    input: aMember.extend({ role: givenRoleSchema }),
    output: nothing,
  },
  removeMember: {
    access: "admin",
    input: aMember.extend({
      /** Takes over their open routes, follow-ups and deals. */
      heirId: idSchema,
      withTerritories: z.boolean().default(false),
    }),
    output: startedJob,
  },
} as const;
