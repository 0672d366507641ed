export * from "./Locality";
export * from "./TownSearch";
