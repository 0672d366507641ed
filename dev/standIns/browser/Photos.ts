import type { PhotoServices } from "@hailstep/mobile/src/lib/photos/Services";

export const photoServices: PhotoServices = {};
