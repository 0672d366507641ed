import { createContext, useContext } from "react";
import { Palettes } from "../constants";
import type { Palette } from "../constants";

export const PaletteContext = createContext(Palettes.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
