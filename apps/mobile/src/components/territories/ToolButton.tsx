import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "..";
import type { IconName } from "..";
import { MARK_TEXT_GROWTH, Space } from "../../constants";
import { usePalette } from "../../hooks";

type ToolButtonProps = {
  icon: IconName;
  label: string;
  /** Given for a tool that is switched on and off. */
  isOn?: boolean;
  onPress: (() => void) | undefined;
};

export function ToolButton(props: ToolButtonProps): ReactNode {
  const { icon, label, isOn, onPress } = props;
  const backgroundColor = usePalette().chalkTint;
  const colour = onPress ? "chalk" : "outline";
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={!onPress}
      style={[styles.tool, isOn && { backgroundColor }]}
      onPress={() => onPress?.()}
    >
      <Icon name={icon} colour={colour} />
      <Text
        centred
        variant="label"
        colour={colour}
        maxFontSizeMultiplier={MARK_TEXT_GROWTH}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    paddingVertical: Space.s,
    paddingHorizontal: Space.xs,
  },
});
