export * from "./Dependencies";
export * from "./KeyValueStore";
export * from "./Overlay";
export * from "./Protocol";
export * from "./Rows";
