import { MIN_STOPS, cellCountsOf } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Shingle, Space } from "../../constants";
import { useMember, usePalette, useRows } from "../../hooks";
import type { PinLayer } from "../../hooks/map";
import { t } from "../../i18n";
import { currentRoute } from "../../lib/map/Work";
import { useFilters } from "../../stores/Filters";
import { IconButton } from "../forms";
import { Row, Text, Touchable } from "../layout";

type Step = { key: string; title: string; detail: string; onPress?(): void };

type NextStepProps = { layer: PinLayer; isHidden: boolean; onRouteAll(): void };

function useNextStep({ layer, onRouteAll }: NextStepProps): Step | null {
  const navigation = useNavigation();
  const { userId, isAdmin } = useMember();
  const routes = useRows("routes");
  const { rows: totals } = useRows("cellTotals");
  const { rows: territories } = useRows("territories");
  const { marks, onlyUnknocked } = useFilters(({ pins }) => pins);

  const route = currentRoute(routes.rows, userId);
  if (route) {
    const progress = {
      done: route.doneStops.length,
      total: route.stops.length,
    };
    return {
      key: route.id,
      title: route.name,
      detail: t("map.next.walk", progress),
      onPress: () => navigation.navigate("RouteRunner", { routeId: route.id }),
    };
  }

  const isUnderWay =
    routes.rows.length > 0 ||
    layer.flagged < layer.count ||
    totals.some((it) => cellCountsOf(it).some((c) => c.unknocked < c.pins));
  const isFiltered = onlyUnknocked || marks.length > 0;
  if (isUnderWay || isFiltered || layer.isLoading || routes.isLoading)
    return null;

  function step(
    key: "storm" | "wait" | "knock" | "second" | "route",
    onPress?: () => void,
  ): Step {
    const title = t(layer.count > 0 ? "map.next.firstRoute" : "map.empty");
    return { key, title, detail: t(`map.next.${key}`), onPress };
  }
  if (layer.isTotals) return null;
  if (layer.count >= MIN_STOPS) return step("route", onRouteAll);
  if (layer.count > 0) return step("second");
  if (!isAdmin) return step(territories.length > 0 ? "knock" : "wait");
  return step("storm", () => navigation.navigate("Tabs", { screen: "Storms" }));
}

/** Leads from an empty map to a first route, and then back to the route in hand. */
export function NextStep(props: NextStepProps): ReactNode {
  const { surface: backgroundColor, outline: borderColor } = usePalette();
  const [dismissed, setDismissed] = useState<string[]>([]);
  const step = useNextStep(props);
  if (!step || props.isHidden || dismissed.includes(step.key)) return null;

  const { onPress } = step;
  const Words = onPress ? Touchable : View;
  return (
    <Row style={[styles.card, { backgroundColor, borderColor }]}>
      <Words style={styles.words} onPress={onPress}>
        <Text variant="strong" numberOfLines={2}>
          {step.title}
        </Text>
        <Text
          variant={onPress ? "label" : "caption"}
          colour={onPress ? "chalk" : "muted"}
        >
          {step.detail}
        </Text>
      </Words>
      <IconButton
        icon="close"
        colour="muted"
        label={t("map.next.hide")}
        onPress={() => setDismissed([...dismissed, step.key])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { ...Column, ...Shingle, gap: 0 },
  words: { flex: 1, paddingLeft: Space.m, paddingVertical: Space.s },
});
