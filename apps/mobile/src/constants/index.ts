export * from "./Theme";
