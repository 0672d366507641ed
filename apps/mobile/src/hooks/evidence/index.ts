export * from "./useCaseForm";
export * from "./useCaseSignals";
export * from "./useSharePdf";
