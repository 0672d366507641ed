import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { Shingle, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { Stack } from "./Stack";

/** One shingle tab of related facts. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const { surface: backgroundColor, edge: borderColor } = usePalette();
  return (
    <Stack
      {...props}
      style={[
        Shingle,
        { backgroundColor, borderColor, padding: Space.l },
        style,
      ]}
    />
  );
}
