import type { MapServices } from "@hailstep/mobile/src/lib/map/Services";

export const mapServices: MapServices = {};
