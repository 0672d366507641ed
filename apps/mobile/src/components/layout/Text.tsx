import { clamp } from "es-toolkit";
import { createContext, useContext } from "react";
import type { ReactNode } from "react";
import { Dimensions, Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { Fonts, TextStyles } from "../../constants";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";

/** How far text may grow in a part that does not scroll. */
export const TextGrowthContext = createContext<number | undefined>(undefined);

const WIDE_LETTER_EMS = 0.62;
/** The margins, and two buttons beside a title. */
const BESIDE_TITLE = 124;

/** The wide face grows to 200%, or as far as what cannot wrap fits on a line. */
function wideGrowth(fontSize: number, text: NativeTextProps): number {
  const line = String(text.children);
  const unbroken = text.numberOfLines === 1 ? [line] : line.split(" ");
  const letters = Math.max(...unbroken.map(({ length }) => length));
  const room = Dimensions.get("window").width - BESIDE_TITLE;
  return clamp(room / (letters * WIDE_LETTER_EMS * fontSize), 1.3, 2);
}

type TextProps = NativeTextProps & {
  variant?: keyof typeof TextStyles;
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
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const growth = useContext(TextGrowthContext);
  const { fontFamily, fontSize } = TextStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        fontFamily === Fonts.wide ? wideGrowth(fontSize, props) : growth
      }
      {...props}
      style={[
        TextStyles[variant],
        { color: palette[colour] },
        centred && { textAlign: "center" },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
