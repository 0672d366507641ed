export * from "./useRoofs";
export * from "./useSignals";
export * from "./useStorms";
