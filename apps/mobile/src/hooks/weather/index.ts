export * from "./useRoofs";
export * from "./useSignals";
export * from "./useStaleText";
export * from "./useStorms";
