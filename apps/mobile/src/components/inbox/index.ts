export * from "./AlertSettings";
export * from "./InboxButton";
export * from "./InboxWatcher";
