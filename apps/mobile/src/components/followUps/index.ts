export * from "./ErrandRow";
export * from "./FollowUpSheet";
export * from "./PinFollowUps";
export * from "./Reminders";
