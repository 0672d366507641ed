export * from "./AppProviders";
