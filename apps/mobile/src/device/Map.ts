import type { MapServices } from "../lib/map/Services";

export const mapServices: MapServices = {};
