export * from "./useHouses";
