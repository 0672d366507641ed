export * from "./DoNotKnockNotice";
export * from "./MissingPin";
export * from "./PinContact";
export * from "./PinSummary";
export * from "./PinUpkeep";
