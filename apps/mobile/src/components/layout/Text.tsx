import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { TextStyles } from "../../constants";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";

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
