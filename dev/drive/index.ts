export * from "./Company";
export * from "./Driver";
export * from "./Phone";
