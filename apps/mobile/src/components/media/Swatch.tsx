import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "../../hooks";

type SwatchProps = { colour: string };

export function Swatch({ colour }: SwatchProps): ReactNode {
  return (
    <View
      style={{
        width: 22,
        height: 20,
        borderBottomLeftRadius: 7,
        borderBottomRightRadius: 7,
        borderWidth: 1,
        borderColor: usePalette().surface,
        backgroundColor: colour,
      }}
    />
  );
}
