export * from "./OutcomeButton";
export * from "./OutcomeSheet";
export * from "./UnfinishedOutcome";
export * from "./VisitHistory";
