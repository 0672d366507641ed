import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  configureFonts,
} from "react-native-paper";
import type { MD3Theme } from "react-native-paper";
import { Fonts, Palettes } from "../constants";
import type { Palette } from "../constants";
import { PaletteContext } from "../hooks";
import { useSettings } from "../stores";

function paperTheme(palette: Palette): MD3Theme {
  const base = palette === Palettes.dark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = palette;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: Fonts.semibold, fontWeight: "normal" },
    }),
    colors: {
      ...base.colors,
      primary: palette.chalk,
      onPrimary: palette.onChalk,
      background: palette.ground,
      surface,
      onSurface: palette.ink,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      error: palette.bad,
      inverseSurface: palette.slate,
      inverseOnSurface: palette.onSlate,
      inversePrimary: palette.onSlateChalk,
      backdrop: "#0F131BA6",
      elevation: { ...base.colors.elevation, level2: surface, level3: surface },
    },
  };
}

type ThemeProviderProps = { children: ReactNode };

export function ThemeProvider({ children }: ThemeProviderProps): ReactNode {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = useSettings((settings) => settings.theme);
  const palette = Palettes[chosen === "system" ? system : chosen];
  const theme = useMemo(() => paperTheme(palette), [palette]);
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);

  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
      {/* The header is slate in both themes. */}
      <StatusBar style="light" />
    </PaletteContext>
  );
}
