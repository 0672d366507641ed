export type { MapDot, MapHit } from "../lib/map/Hits";
export { MapColours, markOf } from "../lib/map/Marks";
export type { MapCircle, MapMarker, MapShape } from "../lib/map/Surface";
export { UNITED_STATES } from "../lib/map/Viewport";
export type { Viewport } from "../lib/map/Viewport";
export { pinMarker } from "../lib/pins/Wording";
export * from "./MapCanvas";
export * from "./PinRow";
export * from "./StatusMark";
