import type { MapServices } from "@hailstep/mobile/src/lib/map/Services";
import { LeafletSurface } from "./leaflet/LeafletSurface";

export const mapServices: MapServices = { MapSurface: LeafletSurface };
