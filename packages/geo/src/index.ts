export * from "./Bounds";
export * from "./Cells";
export * from "./Containment";
export * from "./Distance";
export * from "./Geometry";
export * from "./outlines";
export * from "./routing";
