export * from "./Gate";
export * from "./RunBatch";
export * from "./RunChange";
export * from "./Settle";
export * from "./SightOf";
export * from "./Totals";
export * from "./Traces";
