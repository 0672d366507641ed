import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Space } from "../../constants";
import { useTextSize } from "../../hooks/useTextSize";
import { t } from "../../i18n";
import { Folded, Text, Touchable } from "../layout";

export type Step = {
  key: string;
  title: string;
  detail: string;
  /** A few words that say it all, for large text. */
  brief?: string;
  onPress?(): void;
};

type StepWordsProps = { step: Step };

function line(words: string): ReactNode {
  return (
    <Text variant="label" colour="chalk" style={styles.words}>
      {words}
    </Text>
  );
}

/** What the map's next step says: in large text, on one line. */
export function StepWords({ step }: StepWordsProps): ReactNode {
  const { title, detail, brief, onPress } = step;
  const { isCramped } = useTextSize();
  if (isCramped && brief) {
    return (
      <Touchable
        aria-label={`${title}. ${detail}`}
        style={styles.fill}
        onPress={onPress}
      >
        {line(brief)}
      </Touchable>
    );
  }
  if (isCramped) {
    return (
      <Folded
        brief={t("map.brief.next")}
        text={onPress ? title : `${title}. ${detail}`}
        action={onPress && { label: detail, onPress }}
      >
        {line}
      </Folded>
    );
  }
  const Words = onPress ? Touchable : View;
  return (
    <Words style={[styles.fill, styles.words]} onPress={onPress}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Text
        variant={onPress ? "label" : "caption"}
        colour={onPress ? "chalk" : "muted"}
      >
        {detail}
      </Text>
    </Words>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: { paddingLeft: Space.m, paddingVertical: Space.s },
});
