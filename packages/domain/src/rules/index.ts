export * from "./Gate";
export * from "./RunBatch";
export * from "./RunChange";
export * from "./Settle";
export * from "./Totals";
