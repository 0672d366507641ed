export * from "./Score";
export * from "./Signal";
export * from "./Storm";
export * from "./StormDay";
