import { create } from "zustand";
import type { Viewport } from "../lib/map/Viewport";

/** What the Map tab shows. Other maps open on it. */
export const useMapView = create<{ viewport: Viewport | null }>(() => ({
  viewport: null,
}));
