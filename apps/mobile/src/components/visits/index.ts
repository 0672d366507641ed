export * from "./OutcomeButtons";
export * from "./OutcomeSheet";
export * from "./UnfinishedOutcome";
export * from "./VisitHistory";
