export * from "./Icon";
export * from "./Steps";
export * from "./Swatch";
