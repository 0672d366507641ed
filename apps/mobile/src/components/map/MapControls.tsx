import type { Territory } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  BAR_TEXT_GROWTH,
  CREDITS_HEIGHT,
  Space,
  TOUCH_SIZE,
} from "../../constants";
import { useToastLift } from "../../hooks/useToastClearance";
import { t } from "../../i18n";
import { Chip } from "../forms";
import { Row, Stack, TextGrowthContext } from "../layout";
import { FilterButton } from "./FilterButton";
import { LegendSheet } from "./LegendSheet";

/** How far down the map its buttons reach. */
export const CONTROLS_HEIGHT = Space.s + TOUCH_SIZE;

type MapControlsProps = {
  territories: readonly Territory[];
  isHidden: boolean;
  notes: ReactNode;
  /** What is offered along the bottom. */
  children: ReactNode;
};

/** All that lies over the map. A finger passes between its parts. */
export function MapControls(props: MapControlsProps): ReactNode {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [offerHeight, setOfferHeight] = useState(0);
  useToastLift(props.isHidden ? 0 : CREDITS_HEIGHT + offerHeight);
  return (
    <Stack
      style={props.isHidden ? styles.hidden : [styles.spread, styles.over]}
    >
      <TextGrowthContext value={BAR_TEXT_GROWTH}>
        <Stack style={styles.spread}>
          <Row style={styles.spread}>
            <FilterButton />
            <Chip
              role="button"
              label={t("map.legend.title")}
              onPress={() => setIsLegendOpen(true)}
            />
          </Row>
          {props.notes}
        </Stack>
        <Stack
          style={styles.spread}
          onLayout={(event) => setOfferHeight(event.nativeEvent.layout.height)}
        >
          {props.children}
        </Stack>
      </TextGrowthContext>
      {isLegendOpen && (
        <LegendSheet
          territories={props.territories}
          onClose={() => setIsLegendOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: "space-between", pointerEvents: "box-none" },
  over: {
    ...StyleSheet.absoluteFill,
    padding: Space.s,
    paddingBottom: CREDITS_HEIGHT,
  },
  hidden: { display: "none" },
});
