export * from "./useLogOutcome";
export * from "./useOutcomeForm";
