export * from "./OutlineEditor";
