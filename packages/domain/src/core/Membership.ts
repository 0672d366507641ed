import { z } from "zod";
import { idSchema, timeSchema } from "./Fields";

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
  /** Territories that they have lost, where late work is still recorded. */
  formerScopes: z.array(z.string()),
  joinedAt: timeSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export type Actor = Pick<
  Membership,
  "workspaceId" | "userId" | "role" | "scopes" | "formerScopes"
>;

export function isAdmin({ role }: { role: Role }): boolean {
  return role === "admin" || role === "owner";
}

/** The test that `firestore.rules` applies to a synced row. */
export function maySee(actor: Actor, scopes: readonly string[]): boolean {
  return isAdmin(actor) || scopes.some((token) => actor.scopes.includes(token));
}
