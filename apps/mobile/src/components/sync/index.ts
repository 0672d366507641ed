export * from "./ChangeRow";
export * from "./OtherQueues";
export * from "./StorageUsed";
export * from "./SyncPanel";
export * from "./SyncStrip";
