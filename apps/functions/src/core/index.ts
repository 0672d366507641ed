export * from "./Callable";
export * from "./Contention";
export * from "./Paths";
export * from "./RateLimit";
export * from "./Refusal";
export * from "./Server";
export * from "./Settings";
export * from "./Subject";
