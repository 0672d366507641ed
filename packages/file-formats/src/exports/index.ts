export * from "./Calendar";
export * from "./Contacts";
export { csvHeader, csvRows } from "./Csv";
export type { Columns, Names } from "./Csv";
export * from "./ReportCsv";
export * from "./Sheets";
export * from "./Territories";
