import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "..";
import { Shingle, Space } from "../../constants";
import { usePalette } from "../../hooks";

type StopNumberProps = { index: number; isNext?: boolean };

export function StopNumber({ index, isNext }: StopNumberProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{
        ...Shingle,
        minWidth: 36,
        padding: Space.xs,
        backgroundColor: isNext ? palette.chalk : palette.ground,
        borderColor: isNext ? palette.chalkEdge : palette.edge,
      }}
    >
      <Text centred variant="strong" colour={isNext ? "onChalk" : "ink"}>
        {index + 1}
      </Text>
    </View>
  );
}
