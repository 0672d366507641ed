export * from "./Clipping";
export * from "./Crossing";
export * from "./Difference";
export * from "./Inside";
export * from "./Shapes";
export * from "./Simplify";
export * from "./Size";
export * from "./Split";
