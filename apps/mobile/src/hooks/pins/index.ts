export * from "./usePin";
export * from "./usePinActions";
export * from "./usePinsIn";
