export * from "./Clock";
export * from "./Dependencies";
export * from "./KeyValueStore";
export * from "./Model";
export * from "./Overlay";
export * from "./Protocol";
export * from "./Remote";
export * from "./Rows";
