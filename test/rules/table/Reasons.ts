// The names under which each kind of bad request may be refused.
export const INVALID = ["malformed", "photo_unreadable"];
export const NOT_ALLOWED = [
  "signed_out",
  "not_member",
  "admins_only",
  "owner_only",
  "not_yours",
  "not_found",
  "owns_workspace",
];
export const UNKNOWN = [
  "signed_out",
  "not_member",
  "not_found",
  "assignee_unknown",
  "heir_not_admin",
  "backup_missing",
];
