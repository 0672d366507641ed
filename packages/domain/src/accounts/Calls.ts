import { z } from "zod";
import {
  emailSchema,
  idSchema,
  nothing,
  roleSchema,
  timeZoneSchema,
  workspaceNameSchema,
} from "../core";
import { languageSchema, userSchema } from "./User";

export type AccountReason = "code_wrong" | "code_expired" | "email_locked";

export const CODE_MINUTES = 10;
export const LOCK_MINUTES = 15;

const signInCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "code_invalid");

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const workspaceSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  role: roleSchema,
  /** Set only for the owner, who can still take the workspace back. */
  deletedAt: z.string().nullable(),
});
export type WorkspaceSummary = z.infer<typeof workspaceSummarySchema>;

export const accountCalls = {
  requestCode: {
    access: "anyone",
    input: z.strictObject({
      email: emailSchema,
      language: languageSchema.default("en"),
    }),
    output: nothing,
  },
  verifyCode: {
    access: "anyone",
    input: z.strictObject({
      email: emailSchema,
      code: signInCodeSchema,
      /** Made on the device, which may then repeat a call whose reply was lost. */
      attemptId: z.uuid().optional(),
    }),
    output: signedInSchema,
  },
  listWorkspaces: {
    access: "user",
    input: nothing,
    output: z.object({ workspaces: z.array(workspaceSummarySchema) }),
  },
  createWorkspace: {
    access: "user",
    input: z.strictObject({
      /** Made on the device, so that a repeated call makes one workspace. */
      id: z.uuid(),
      name: workspaceNameSchema,
      timeZone: timeZoneSchema,
    }),
    output: workspaceSummarySchema,
  },
} as const;
