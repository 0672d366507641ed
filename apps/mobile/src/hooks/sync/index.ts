export { useFollow, useFollowDoors } from "./useFollow";
export * from "./useMember";
export { useReplica, useSave, useSyncStatus } from "./useReplica";
export * from "./useRows";
export * from "./useTeam";
export * from "./useStorage";
export * from "./useSyncSummary";
export * from "./useUnfetched";
