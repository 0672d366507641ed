export * from "./Nearby";
export * from "./PointsNear";
export * from "./Regrouping";
export * from "./Score";
export * from "./Signal";
export * from "./Storm";
export * from "./StormDay";
export { stripsTouch } from "./Strips";
export * from "./Summary";
