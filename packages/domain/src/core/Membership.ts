import { difference, union } from "es-toolkit";
import { z } from "zod";
import { idSchema, timeSchema } from "./Fields";
import { WHOLE_TOKEN } from "./Scopes";

export const roleSchema = z.enum(["owner", "admin", "rep"]);
export type Role = z.infer<typeof roleSchema>;

/** Stored at `workspaces/{workspaceId}/memberships/{userId}`. */
export const membershipSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: idSchema,
  role: roleSchema,
  active: z.boolean(),
  /** The member's own token and their territories'. */
  scopes: z.array(z.string()),
  /** Tokens that they have lost, under which late work is still recorded. */
  formerScopes: z.array(z.string()),
  /** When each of those was lost. One with no time has no deadline yet. */
  lostAt: z.record(z.string(), timeSchema).optional(),
  joinedAt: timeSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export type Tokens = Pick<Membership, "scopes" | "formerScopes" | "lostAt">;
export type Actor = Pick<Membership, "workspaceId" | "userId" | "role"> &
  Tokens;

export function isAdmin({ role }: { role: Role }): boolean {
  return role === "admin" || role === "owner";
}

/** The test that `firestore.rules` applies to a synced row. */
export function maySee(actor: Actor, scopes: readonly string[]): boolean {
  return isAdmin(actor) || scopes.some((token) => actor.scopes.includes(token));
}

/** A member's tokens once they hold these, and have lost any others. */
export function holding(held: Tokens, scopes: string[], now: Date): Tokens {
  const formerScopes = difference(
    union(held.formerScopes, held.scopes),
    scopes,
  );
  const times = formerScopes.map((token) => {
    const earlier = !held.scopes.includes(token) && held.lostAt?.[token];
    return [token, earlier || now.toISOString()];
  });
  return { scopes, formerScopes, lostAt: Object.fromEntries(times) };
}

/** An admin who becomes a rep loses the whole workspace, as a rep a territory. */
export function withRole(
  member: Membership,
  role: Role,
  now: Date,
): Membership {
  const { scopes } = member;
  const held = isAdmin(member) ? [...scopes, WHOLE_TOKEN] : scopes;
  return {
    ...member,
    role,
    ...holding({ ...member, scopes: held }, scopes, now),
  };
}
