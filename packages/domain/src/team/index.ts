import { teammates } from "./Teammate";
import type { Teammate } from "./Teammate";

export * from "./Calls";
export * from "./Invite";
export * from "./PastedEmails";
export * from "./Teammate";

export type TeamRows = { teammates: Teammate };
export type TeamReason =
  "invite_invalid" | "invite_for_another" | "invite_accepted" | "owner_stays";
export const teamTables = { teammates };
export const teamServerTables = {
  memberships: { backup: "keep" },
  invites: { backup: "keep" },
  roster: { backup: "skip" },
} as const;
