export * from "./usePinActions";
export * from "./usePinsIn";
