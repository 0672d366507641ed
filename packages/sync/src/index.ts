export * from "./contract";
export type { DeviceView } from "./copy/Copy";
export type { Owner } from "./Keys";
export {
  MAX_ATTEMPTS,
  UNREADABLE,
  hasFailed,
  isNeedless,
} from "./queue/PendingChange";
export type { PendingChange } from "./queue/PendingChange";
export * from "./Replica";
export * from "./Setup";
export type { SyncStatus } from "./Status";
export * from "./Turns";
export * from "./Usage";
