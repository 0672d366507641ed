import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "..";
import type { IconName } from "..";
import { BAR_TEXT_GROWTH, LONE_ICON_SIZE, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { useTextSize } from "../../hooks/useTextSize";
import { toast } from "../../stores";

type ToolButtonProps = {
  icon: IconName;
  label: string;
  /** Given for a tool that is switched on and off. */
  isOn?: boolean;
  onPress: (() => void) | undefined;
};

/** Where large text leaves a row no room for its words, holding it says them. */
export function ToolButton(props: ToolButtonProps): ReactNode {
  const { icon, label, isOn, onPress } = props;
  const backgroundColor = usePalette().chalkTint;
  const colour = onPress ? "chalk" : "outline";
  const { isCramped } = useTextSize();
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={!onPress}
      style={[styles.tool, isOn && { backgroundColor }]}
      onPress={() => onPress?.()}
      onLongPress={isCramped ? () => toast(label) : undefined}
    >
      <Icon
        name={icon}
        colour={colour}
        size={isCramped ? LONE_ICON_SIZE : undefined}
      />
      {!isCramped && (
        <Text
          centred
          variant="label"
          colour={colour}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        >
          {label}
        </Text>
      )}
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
