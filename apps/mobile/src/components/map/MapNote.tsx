import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Shingle, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { IconButton } from "../forms";
import { Row, Text } from "../layout";

type MapNoteProps = { text: string; onClose?(): void };

/** A line over the map. Unless it can be closed, a finger passes through it. */
export function MapNote({ text, onClose }: MapNoteProps): ReactNode {
  const { slate: backgroundColor, outline: borderColor } = usePalette();
  const pointerEvents = onClose ? "auto" : "none";
  return (
    <Row style={[styles.note, { backgroundColor, borderColor, pointerEvents }]}>
      <Text variant="label" colour="onSlate" style={styles.text}>
        {text}
      </Text>
      {onClose && (
        <IconButton
          icon="close"
          colour="onSlate"
          label={t("map.hideNote")}
          onPress={onClose}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { ...Shingle, alignSelf: "flex-start", maxWidth: "100%", gap: 0 },
  text: { flexShrink: 1, paddingHorizontal: Space.m, paddingVertical: 6 },
});
