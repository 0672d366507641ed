import { clamp } from "es-toolkit";
import { createContext, useContext } from "react";
import type { ReactNode } from "react";
import { Dimensions, Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { BAR_TEXT_GROWTH, Fonts, Space, TextStyles } from "../../constants";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";
import { widthOf } from "../../lib/TextWidth";

/** How far text may grow in a part that does not scroll. */
export const TextGrowthContext = createContext<number | undefined>(undefined);

/** The screen's margins, and a panel's. */
const MARGINS = 4 * Space.l;
const LEAST_GROWTH = 1.3;

type Variant = keyof typeof TextStyles;

/** What the wide face, whose words soon fill a line, needs to know of its place. */
type Place = {
  /** How much of the screen's width its line does not have. */
  beside?: number;
  /** It stops growing before it wraps, and not only before a word breaks. */
  unbroken?: boolean;
};

function wideGrowth(line: string, variant: Variant, place: Place): number {
  const parts = place.unbroken ? [line] : line.split(" ");
  const widths = parts.map((part) => widthOf(part, TextStyles[variant]));
  const room = Dimensions.get("window").width - (place.beside ?? MARGINS);
  return clamp(room / Math.max(...widths), LEAST_GROWTH, BAR_TEXT_GROWTH);
}

type TextProps = NativeTextProps &
  Place & {
    variant?: Variant;
    colour?: ColourName;
    centred?: boolean;
    /** Takes the room that is left in a row, and wraps within it. */
    fill?: boolean;
  };

export function Text({
  variant = "body",
  colour = "ink",
  centred,
  fill,
  beside,
  unbroken,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const growth = useContext(TextGrowthContext);
  const isWide = TextStyles[variant].fontFamily === Fonts.wide;
  return (
    <NativeText
      maxFontSizeMultiplier={
        isWide
          ? wideGrowth(String(props.children), variant, { beside, unbroken })
          : growth
      }
      {...props}
      style={[
        TextStyles[variant],
        { color: palette[colour] },
        centred && { textAlign: "center" },
        fill && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
