import type { Language } from "@hailstep/domain";
import { Platform } from "react-native";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { keptAs } from "./Stored";

export type MapsApp = "google" | "apple";

/** Choices that belong to this phone, whoever is signed in. */
export type Settings = {
  theme: "system" | "light" | "dark";
  language: "system" | Language;
  mapsApp: MapsApp;
};

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      theme: "system",
      language: "system",
      mapsApp: Platform.OS === "ios" ? "apple" : "google",
    }),
    keptAs<Settings>("settings"),
  ),
);
