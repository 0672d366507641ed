export * from "./Announcements";
export * from "./Message";
