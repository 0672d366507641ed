import type { PhotoServices } from "../lib/photos/Services";

export const photoServices: PhotoServices = {};
