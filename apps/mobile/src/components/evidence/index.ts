export * from "./CaseEditor";
export * from "./CaseRow";
export * from "./PinEvidence";
export * from "./RoofSheet";
