import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { PRESSED_OPACITY, TOUCH_SIZE } from "../../constants";

type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

/** Whatever can be tapped: large enough for a thumb, and dim while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    />
  );
}
