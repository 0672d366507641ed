export * from "./useErrands";
