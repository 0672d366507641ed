export * from "./Calls";
export * from "./User";
