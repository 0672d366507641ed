import type { MapServices } from "../lib/map/Services";
import { GoogleSurface } from "../map/phone/PhoneSurface";

export const mapServices: MapServices = { MapSurface: GoogleSurface };
