export * from "./Size";
