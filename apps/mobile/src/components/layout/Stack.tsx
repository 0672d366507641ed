import type { ReactNode } from "react";
import { View } from "react-native";
import type { ViewProps } from "react-native";
import { Space } from "../../constants";

type StackProps = ViewProps & {
  gap?: keyof typeof Space;
  /** Takes the room that its parent has left. */
  fill?: boolean;
};

/** Parts one under another. */
export function Stack({
  gap = "s",
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap: Space[gap] }, fill && { flex: 1 }, style]}
    />
  );
}

type RowProps = StackProps & { wrap?: boolean };

/** Parts side by side. */
export function Row({ wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      {...props}
      style={[
        { flexDirection: "row", alignItems: "center" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
    />
  );
}
