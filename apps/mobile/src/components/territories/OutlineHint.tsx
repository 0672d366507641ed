import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Callout, Folded, TextGrowthContext } from "..";
import { BAR_TEXT_GROWTH, Column, Space } from "../../constants";
import { useTextSize } from "../../hooks/useTextSize";
import { t } from "../../i18n";

export type Hint =
  "start" | "another" | "trace" | "adjust" | "selected" | "zoom";

type OutlineHintProps = { hint: Hint; fault: string | null };

/** Over the map: what to do next, or what is wrong with the outline. */
export function OutlineHint({ hint, fault }: OutlineHintProps): ReactNode {
  const { isCramped } = useTextSize();
  const text = fault ?? t(`territories.editor.hint.${hint}`);
  const brief = t(`territories.editor.brief.${fault ? "fault" : hint}`);
  const callout = (words: string): ReactNode => (
    <Callout tone={fault ? "bad" : "chalk"} text={words} />
  );
  return (
    <View style={[styles.hint, { pointerEvents: isCramped ? "auto" : "none" }]}>
      <TextGrowthContext value={BAR_TEXT_GROWTH}>
        {isCramped ? (
          <Folded brief={brief} text={text}>
            {callout}
          </Folded>
        ) : (
          callout(text)
        )}
      </TextGrowthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { ...Column, position: "absolute", padding: Space.s },
});
