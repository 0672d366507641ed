export * from "./PhotoLane";
export * from "./PhotoQueue";
