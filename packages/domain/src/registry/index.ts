export * from "./Calls";
export * from "./Changes";
export * from "./Reasons";
export * from "./Tables";
