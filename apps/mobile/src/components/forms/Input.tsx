import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import type { ReactNode, RefCallback } from "react";
import { StyleSheet, TextInput } from "react-native";
import type { TextInputProps } from "react-native";
import { Fonts, Shingle, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { hideToast } from "../../stores";
import { InSheetContext } from "../layout/Sheet";
import { TextGrowthContext } from "../layout/Text";

type InputProps = TextInputProps & {
  invalid?: boolean;
  ref?: RefCallback<Pick<TextInput, "focus"> | undefined>;
};

/** The bare text box. A form uses `TextField`, which brings the label. */
export function Input({ invalid, style, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const Box = useContext(InSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Box
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={useContext(TextGrowthContext)}
      cursorColor={palette.chalk}
      // A toast rises with the keyboard, to just where the field comes to rest.
      onFocus={hideToast}
      {...props}
      style={[
        styles.box,
        props.multiline && styles.lines,
        {
          color: palette.ink,
          backgroundColor: palette.surface,
          borderColor: invalid ? palette.bad : palette.outline,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    ...Shingle,
    fontFamily: Fonts.regular,
    fontSize: 17,
    minHeight: 52,
    padding: Space.m,
  },
  // A longer text scrolls within the box, and does not grow under the keyboard.
  lines: { minHeight: 88, maxHeight: 144, textAlignVertical: "top" },
});
