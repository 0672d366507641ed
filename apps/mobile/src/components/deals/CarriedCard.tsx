import type { Stage } from "@hailstep/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTeam } from "../../hooks";
import type { CardDrag, Lifted } from "../../hooks/deals";
import { CardFace } from "./CardFace";
import { StageTag } from "./StageTag";

type CarriedCardProps = Lifted & {
  shift: CardDrag["shift"];
  /** The stage that it would land in. */
  over: Stage | undefined;
};

/** The lifted card, drawn over the whole board and under the finger. */
export function CarriedCard(props: CarriedCardProps): ReactNode {
  const { deal, x: left, y: top, width, shift, over } = props;
  const { nameOf } = useTeam();
  const carried = useAnimatedStyle(() => ({
    transform: [
      { translateX: shift.get().x },
      { translateY: shift.get().y },
      { rotate: "2deg" },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.card, { left, top, width }, carried]}
    >
      <CardFace deal={deal} repName={nameOf(deal.assigneeId)} />
      <View style={styles.bound}>
        {over && over !== deal.stage && <StageTag stage={over} />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", pointerEvents: "none" },
  bound: { alignItems: "center" },
});
