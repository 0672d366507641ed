import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Space } from "../../constants";
import type { Tone } from "../../constants";
import { usePalette } from "../../hooks";
import { Row, Text } from "../layout";
import { Icon } from "../media";
import type { IconName } from "../media";

type TagProps = { label: string; tone?: Tone; icon?: IconName };

/** A status in a word. It is not tapped: see `Chip`. */
export function Tag({ label, tone = "muted", icon }: TagProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} colour={tone} size={16} />}
      <Text variant="label" colour={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: Space.s,
    paddingVertical: 3,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
  },
  label: { flexShrink: 1 },
});
