export * from "./OwnDay";
export * from "./TeamReport";
