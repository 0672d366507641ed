import type { Stage } from "@hailstep/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ViewStyle } from "react-native";
import { BAR_TEXT_GROWTH, LONE_ICON_SIZE, TabLabel } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { Row, Text, TextGrowthContext, Touchable } from "../layout";
import { Icon } from "../media";
import { STAGE_LOOKS } from "./StageTag";

type StageTabProps = {
  stage: Stage;
  count: number;
  isInView: boolean;
  isAimed: boolean;
  isIconOnly: boolean;
  style: ViewStyle;
  onPress(): void;
};

export function StageTab(props: StageTabProps): ReactNode {
  const { stage, count, isInView, isAimed } = props;
  const palette = usePalette();
  const { icon, tone } = STAGE_LOOKS[stage];
  const name = t(`common.stage.${stage}`);
  const face = isInView ? "chalkTint" : "surface";
  const colour = isAimed ? "onChalk" : tone;
  return (
    <Touchable
      aria-label={t("deals.board.column", { stage: name, count })}
      onPress={props.onPress}
      style={[
        styles.stage,
        props.style,
        {
          backgroundColor: palette[isAimed ? "chalk" : face],
          borderColor: isInView ? palette.chalk : palette.edge,
        },
      ]}
    >
      {props.isIconOnly ? (
        <Icon name={icon} colour={colour} size={LONE_ICON_SIZE} />
      ) : (
        <TextGrowthContext value={BAR_TEXT_GROWTH}>
          <Text
            numberOfLines={1}
            colour={isAimed ? "onChalk" : "muted"}
            style={TabLabel}
          >
            {name}
          </Text>
          <Row gap="xs">
            <Icon name={icon} colour={colour} size={20} />
            <Text variant="strong" colour={isAimed ? "onChalk" : "ink"}>
              {count}
            </Text>
          </Row>
        </TextGrowthContext>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
  },
});
