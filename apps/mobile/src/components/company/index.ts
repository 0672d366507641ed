export * from "./BackupRow";
export * from "./DeletedDoorRow";
export * from "./DeletedWorkspaceRow";
export * from "./EraseHomeowner";
export * from "./PausedWork";
export * from "./Points";
export * from "./RenameForm";
export * from "./TypedDeletion";
