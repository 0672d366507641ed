import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "..";
import { BAR_TEXT_GROWTH, Shingle, Space } from "../../constants";
import { signalColour, signalMark } from "../../lib/weather";
import type { Strength } from "../../lib/weather";

type SizeMarkProps = { strength: Strength };

/** A size or a speed on the colour that it has on the map. */
export function SizeMark({ strength }: SizeMarkProps): ReactNode {
  const { fill: backgroundColor, ink: color } = signalColour(strength);
  return (
    <View style={[styles.mark, { backgroundColor }]}>
      <Text
        centred
        variant="strong"
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        style={{ color }}
      >
        {signalMark(strength)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    ...Shingle,
    borderColor: "#00000040",
    minWidth: 56,
    paddingHorizontal: Space.xs,
    paddingVertical: Space.s,
  },
});
