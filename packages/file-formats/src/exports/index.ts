export * from "./Calendar";
export * from "./Contacts";
export { csvOf } from "./Csv";
export type { Names, PartWriter } from "./Csv";
export * from "./Sheets";
export * from "./Territories";
export * from "./Markup";
