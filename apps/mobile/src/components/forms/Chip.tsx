import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Shingle, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { Text } from "../layout/Text";
import { Touchable } from "../layout/Touchable";
import { Icon } from "../media";

type ChipProps = {
  label: string;
  role?: "radio" | "checkbox" | "button";
  selected?: boolean;
  /** A status mark or a colour swatch. */
  leading?: ReactNode;
  onPress(): void;
};

export function Chip(props: ChipProps): ReactNode {
  const { label, role = "radio", selected = false } = props;
  const palette = usePalette();
  const colour = selected ? "onChalk" : "ink";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => props.onPress()}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: palette.chalk, borderColor: palette.chalkEdge }
          : { backgroundColor: palette.surface, borderColor: palette.outline },
      ]}
    >
      {selected && role === "checkbox" && (
        <Icon name="check" colour={colour} size={18} />
      )}
      {props.leading}
      <Text variant="label" colour={colour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...Shingle,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: Space.m,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
