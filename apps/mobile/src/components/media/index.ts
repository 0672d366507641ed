export * from "./Icon";
export * from "./Steps";
