import { z } from "zod";
import { idSchema, isAdmin, timeSchema } from "../core";
import type { Role } from "../core";

export const languageSchema = z.enum(["en", "es"]);
export type Language = z.infer<typeof languageSchema>;

/** Stored at `users/{id}`. The user writes the name and choices directly. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until a new user has given it. */
  displayName: z.string(),
  createdAt: timeSchema,
  /** The language of the mail that they are sent. */
  language: languageSchema,
  stormAlerts: z.boolean(),
  /** Null until they choose. */
  stormMail: z.boolean().nullable(),
});
export type User = z.infer<typeof userSchema>;
export type Profile = Omit<User, "id" | "email" | "createdAt">;

/** Until someone chooses, storms are mailed to admins and not to reps. */
export function wantsStormMail(
  { stormMail }: User,
  memberships: readonly { role: Role }[],
): boolean {
  return stormMail ?? memberships.some(isAdmin);
}
