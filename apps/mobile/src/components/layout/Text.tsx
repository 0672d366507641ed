import { createContext, useContext } from "react";
import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { TextGrowth, TextStyles } from "../../constants";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";

/** How far text may grow in a part that does not scroll. */
export const TextGrowthContext = createContext<number | undefined>(undefined);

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
  return (
    <NativeText
      maxFontSizeMultiplier={
        useContext(TextGrowthContext) ?? TextGrowth[variant]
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
