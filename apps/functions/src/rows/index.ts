export * from "./CommitRows";
export * from "./RowWriter";
export * from "./StoredRow";
export * from "./StoreView";
