export * from "./PersonChoice";
