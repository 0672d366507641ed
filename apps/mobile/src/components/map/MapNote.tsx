import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Shingle, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { useTextSize } from "../../hooks/useTextSize";
import { t } from "../../i18n";
import { IconButton } from "../forms";
import { Folded, Row, Text } from "../layout";

type MapNoteProps = {
  text: string;
  /** A few words that stand for it in large text. */
  brief?: string;
  onClose?(): void;
};

/** A line over the map. Unless it can be closed or opened, a finger passes through it. */
export function MapNote({ text, brief, onClose }: MapNoteProps): ReactNode {
  const { slate: backgroundColor, outline: borderColor } = usePalette();
  const isFolded = useTextSize().isCramped && brief !== undefined;
  const pointerEvents = onClose || isFolded ? "auto" : "none";
  const line = (words: string): ReactNode => (
    <Text variant="label" colour="onSlate" style={styles.text}>
      {words}
    </Text>
  );
  return (
    <Row style={[styles.note, { backgroundColor, borderColor, pointerEvents }]}>
      {isFolded ? (
        <Folded brief={brief} text={text}>
          {line}
        </Folded>
      ) : (
        line(text)
      )}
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
