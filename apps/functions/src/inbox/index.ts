export * from "./Notifier";
export * from "./Notify";
