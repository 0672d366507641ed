export * from "./Colours";
export * from "./Drawing";
export * from "./Wording";
