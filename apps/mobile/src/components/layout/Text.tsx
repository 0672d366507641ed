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
/** A title at 200%. The phones' own largest type grows to about this size too. */
const LARGEST_SIZE = 40;
const LEAST_GROWTH = 1.3;

/** The wide face grows as far as what cannot wrap still fits on a line. */
function wideGrowth(fontSize: number, text: NativeTextProps): number {
  const line = String(text.children);
  const unbroken = text.numberOfLines === 1 ? [line] : line.split(" ");
  const letters = Math.max(...unbroken.map(({ length }) => length));
  const room = Dimensions.get("window").width - BESIDE_TITLE;
  const size = Math.min(room / (letters * WIDE_LETTER_EMS), LARGEST_SIZE);
  return Math.max(size / fontSize, LEAST_GROWTH);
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
