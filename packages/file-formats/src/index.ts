export * from "./imports/Columns";
export * from "./imports/FileProblem";
export * from "./imports/OpenFile";
export * from "./imports/Reports";
export * from "./imports/Sending";
export * from "./imports/Plan";
export * from "./imports/ReadRows";
export type { Sheet } from "./imports/sheets/Sheet";
export * from "./imports/Survey";
