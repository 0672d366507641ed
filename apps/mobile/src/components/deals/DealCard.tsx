import type { Deal } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, useRef } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { GestureResponderEvent } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { Space } from "../../constants";
import type { CardDrag, DealMoves } from "../../hooks/deals";
import { t } from "../../i18n";
import { dealName } from "../../lib/deals/Wording";
import { IconButton } from "../forms";
import { Touchable } from "../layout";
import { CardFace } from "./CardFace";

export const HOLD_MS = 280;

type DealCardProps = {
  deal: Deal;
  repName: string;
  isMovable: boolean;
  lift: CardDrag["lift"];
  ask: DealMoves["ask"];
};

export const DealCard = memo(function DealCard(
  props: DealCardProps,
): ReactNode {
  const { deal, repName, isMovable, lift, ask } = props;
  const navigation = useNavigation();
  const card = useRef<View>(null);
  const startReordering = useReorderableDrag();

  function hold({ nativeEvent }: GestureResponderEvent): void {
    if (card.current) lift(deal, card.current, nativeEvent);
    startReordering();
  }

  return (
    <View ref={card} collapsable={false} style={styles.place}>
      <Touchable
        delayLongPress={HOLD_MS}
        onLongPress={isMovable ? hold : undefined}
        onPress={() =>
          navigation.navigate("Deal", { pinId: deal.pinId, dealId: deal.id })
        }
      >
        <CardFace deal={deal} repName={repName} />
      </Touchable>
      {isMovable && (
        <View style={styles.corner}>
          <IconButton
            icon="swap-horizontal"
            label={t("deals.move.label", { name: dealName(deal) })}
            onPress={() => ask({ deal, about: "stage" })}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  place: { paddingBottom: Space.s },
  corner: { position: "absolute", top: 0, right: 0 },
});
