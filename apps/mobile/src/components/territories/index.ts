export * from "./OutlineEditor";
export * from "./TerritorySheet";
