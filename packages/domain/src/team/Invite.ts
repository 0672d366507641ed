import { z } from "zod";
import { languageSchema } from "../accounts";
import { idSchema, roleSchema, timeSchema } from "../core";

export const INVITE_DAYS = 7;
export const MAX_INVITES_AT_ONCE = 50;

/** Crockford's base 32, which has no look-alikes. 20 of them are 100 bits. */
export const INVITE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const INVITE_CODE_LENGTH = 20;

/** The roles that an admin can give. Ownership is only ever transferred. */
export const givenRoleSchema = roleSchema.exclude(["owner"]);

/** All that an admin is shown of an invite: never its code or the hash. */
export const inviteSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  email: z.string(),
  role: givenRoleSchema,
  /** Of its mail. */
  language: languageSchema,
  expiresAt: timeSchema,
  status: z.enum(["pending", "accepted", "revoked", "expired"]),
});
export type Invite = z.infer<typeof inviteSchema>;

export function inviteLink(code: string): string {
  return `hailstep://invite?code=${code}`;
}

/** The code in an invite's link, whatever scheme or host it came under. */
export function codeInLink(link: string): string | undefined {
  return /\/invite\/?\?(?:[^#]*&)?code=([\w-]+)/.exec(link)?.[1];
}

/** Takes the code or its link, in any case and with any spacing. */
export const inviteCodeSchema = z
  .string()
  .max(500, { error: "invite_code_invalid", abort: true })
  .overwrite((typed) =>
    (codeInLink(typed) ?? typed)
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, "")
      .replace(/O/g, "0")
      .replace(/[IL]/g, "1"),
  )
  .length(INVITE_CODE_LENGTH, "invite_code_invalid");
