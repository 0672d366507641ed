export * from "./EvenShares";
export * from "./NearestNeighbour";
export * from "./PathLength";
export * from "./ShortestOrder";
export * from "./StreetOrder";
