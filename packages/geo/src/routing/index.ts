export * from "./NearestNeighbour";
export * from "./PathLength";
