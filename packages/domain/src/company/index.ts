export * from "./Activity";
export * from "./Backup";
export * from "./Calls";
export * from "./DeletedDoor";
export * from "./Deletion";

export type CompanyReason =
  | "backup_damaged"
  | "backup_missing"
  | "backup_newer"
  | "backup_foreign"
  | "backup_being_erased"
  | "storage_down"
  | "restore_unfinished"
  | "search_too_wide"
  | "workspace_busy"
  | "heir_not_admin"
  | "typed_wrong"
  | "take_back_over"
  | "owns_workspace";
export const companyServerTables = {
  activity: { backup: "keep" },
  erasures: { backup: "keep" },
  backups: { backup: "skip" },
} as const;
