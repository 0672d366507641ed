import type { TextStyle, ViewStyle } from "react-native";

const light = {
  ground: "#E9EDF3",
  surface: "#FFFFFF",
  slate: "#222B3A",
  onSlate: "#FFFFFF",
  onSlateMuted: "#BFC8D9",
  onSlateChalk: "#B3ABFF",
  ink: "#141A24",
  muted: "#485367",
  edge: "#C6CEDB",
  /** The border of a field or chip, which must show against the ground. */
  outline: "#76829A",
  chalk: "#4333D6",
  chalkEdge: "#271C8F",
  chalkTint: "#E3E0FC",
  onChalk: "#FFFFFF",
  good: "#0B6B45",
  goodTint: "#D7F2E4",
  caution: "#7A4A00",
  cautionTint: "#FFE9BD",
  bad: "#B01F2E",
  badTint: "#FCE0E2",
  mutedTint: "#DCE2EB",
};
export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  ground: "#0F131B",
  surface: "#1C2330",
  slate: "#242D3E",
  onSlate: "#FFFFFF",
  onSlateMuted: "#BFC8D9",
  onSlateChalk: "#B3ABFF",
  ink: "#EEF1F7",
  muted: "#AAB4C7",
  edge: "#333E52",
  outline: "#6F7C96",
  chalk: "#B3ABFF",
  chalkEdge: "#7468E0",
  chalkTint: "#2E2A5C",
  onChalk: "#15104A",
  good: "#6FDBA9",
  goodTint: "#12382A",
  caution: "#FFCB6B",
  cautionTint: "#42300C",
  bad: "#FF9CA3",
  badTint: "#4A1C22",
  mutedTint: "#2A3344",
};

export const Palettes = { light, dark };

/** A colour that has a tint to stand on. */
export type Tone = "chalk" | "good" | "caution" | "bad" | "muted";

export const Space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const TOUCH_SIZE = 48;
export const HEADER_HEIGHT = 52;
/** A map's logo and credits lie along its bottom, and must stay in sight. */
export const CREDITS_HEIGHT = 36;
/** Bars, toasts and what lies over a map or a photo must leave room for the rest. */
export const BAR_TEXT_GROWTH = 2;
/** An icon whose words have given way in large text. */
export const LONE_ICON_SIZE = 32;
export const PRESSED_OPACITY = 0.65;

export const Fonts = {
  regular: "Archivo_400Regular",
  semibold: "Archivo_600SemiBold",
  bold: "Archivo_700Bold",
  wide: "ArchivoBlack_400Regular",
} as const;

export const TextStyles = {
  display: { fontFamily: Fonts.wide, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: Fonts.wide, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: Fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: Fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: Fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: Fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: Fonts.regular, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

/** Five of these fit across the narrowest phone. */
export const TabLabel = {
  fontFamily: Fonts.semibold,
  fontSize: 11.5,
  lineHeight: 14,
};

/** The shingle tab: square above, round below, with a thicker bottom edge. */
export const Shingle = {
  borderTopLeftRadius: 3,
  borderTopRightRadius: 3,
  borderBottomLeftRadius: 12,
  borderBottomRightRadius: 12,
  borderWidth: 1,
  borderBottomWidth: 3,
} satisfies ViewStyle;

/** Keeps content readable, and centred, on a tablet. */
export const Column = {
  width: "100%",
  maxWidth: 720,
  alignSelf: "center",
} satisfies ViewStyle;
