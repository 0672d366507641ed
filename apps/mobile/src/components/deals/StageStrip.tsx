import type { BoardColumn } from "@hailstep/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MARK_TEXT_GROWTH, TabLabel } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { STRIP_HEIGHT } from "../../lib/deals/BoardLayout";
import { Row, Text, Touchable } from "../layout";
import { Icon } from "../media";
import { STAGE_LOOKS } from "./StageTag";

type StageStripProps = {
  columns: BoardColumn[];
  aimed: number;
  isInView(index: number): boolean;
  onPress(index: number): void;
};

/** The whole pipeline in one line: tap a stage to go there, or drop a card on it. */
export function StageStrip(props: StageStripProps): ReactNode {
  const { columns, aimed, isInView, onPress } = props;
  const palette = usePalette();
  return (
    <View style={styles.strip}>
      {columns.map(({ stage, deals: { length: count } }, index) => {
        const { icon, tone } = STAGE_LOOKS[stage];
        const name = t(`common.stage.${stage}`);
        const isAimed = index === aimed;
        const face = isInView(index) ? "chalkTint" : "surface";
        return (
          <Touchable
            key={stage}
            aria-label={t("deals.board.column", { stage: name, count })}
            onPress={() => onPress(index)}
            style={[
              styles.stage,
              {
                backgroundColor: palette[isAimed ? "chalk" : face],
                borderColor: isInView(index) ? palette.chalk : palette.edge,
              },
            ]}
          >
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              colour={isAimed ? "onChalk" : "muted"}
              style={TabLabel}
            >
              {name}
            </Text>
            <Row gap="xs">
              <Icon name={icon} colour={isAimed ? "onChalk" : tone} size={20} />
              <Text
                variant="strong"
                colour={isAimed ? "onChalk" : "ink"}
                maxFontSizeMultiplier={MARK_TEXT_GROWTH}
              >
                {count}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // A carried card passes under it, so the stage aimed at stays in sight.
  strip: { flexDirection: "row", height: STRIP_HEIGHT, zIndex: 1 },
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
  },
});
