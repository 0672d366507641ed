export * from "./Feedback";
export * from "./Selection";
export * from "./Session";
export * from "./Settings";
export * from "./Stored";
