import { z } from "zod";
import { idSchema } from "./Fields";

/** Who may call. From `member` up, the input names the workspace. */
type CallAccess = "anyone" | "user" | "member" | "admin" | "owner";

/** The contract of a callable function, shared by the app and the server. */
export type Call = {
  access: CallAccess;
  input: z.ZodType;
  output: z.ZodType;
};

export const nothing = z.strictObject({});
export const inWorkspace = z.strictObject({ workspaceId: idSchema });
export const startedJob = z.object({ jobId: z.string() });

export type CoreReason =
  | "signed_out"
  | "not_member"
  | "admins_only"
  | "owner_only"
  | "not_yours"
  | "not_found"
  | "id_taken"
  | "version_unknown"
  | "malformed"
  | "unknown_format"
  | "rate_limited"
  | "mail_failed"
  | "assignee_unknown"
  | "paused"
  | "server_error";
