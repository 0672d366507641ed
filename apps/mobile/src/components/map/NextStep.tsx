import { cellCountsOf } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Shingle } from "../../constants";
import { useMember, usePalette, useRows, useUnfetched } from "../../hooks";
import { useShowOnMap } from "../../hooks/map";
import type { PinLayer } from "../../hooks/map";
import { t } from "../../i18n";
import { firstStepOf } from "../../lib/map/FirstStep";
import type { FirstStep } from "../../lib/map/FirstStep";
import { currentRoute } from "../../lib/map/Work";
import { useFilters } from "../../stores/Filters";
import { IconButton } from "../forms";
import { Row } from "../layout";
import { StepWords } from "./StepWords";
import type { Step } from "./StepWords";

type NextStepProps = {
  layer: PinLayer;
  inView: { houses: number; territories: number };
  isHidden: boolean;
  onLasso(): void;
  onRouteAll(): void;
};

function useNextStep({ layer, ...props }: NextStepProps): Step | null {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { userId, isAdmin } = useMember();
  const routes = useRows("routes");
  const { rows: totals } = useRows("cellTotals");
  const { rows: territories } = useRows("territories");
  const setback = useUnfetched(isAdmin ? "cellTotals" : "pins");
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
      brief: t("map.brief.walk", progress),
      onPress: () => navigation.navigate("RouteRunner", { routeId: route.id }),
    };
  }

  if (setback) {
    return {
      key: "unfetched",
      title: t("map.next.notLoaded"),
      detail: `${t("common.retry")} ›`,
      brief: t("map.brief.notLoaded"),
      onPress: () => setback.retry(),
    };
  }

  const isUnderWay =
    routes.rows.length > 0 ||
    layer.flagged < layer.count ||
    totals.some((it) => cellCountsOf(it).some((c) => c.unknocked < c.pins));
  const isFiltered = onlyUnknocked || marks.length > 0;
  const isLoading = layer.isLoading || routes.isLoading;
  if (isUnderWay || isFiltered || isLoading) return null;

  const [territory] = territories;
  const key = firstStepOf({
    ...props.inView,
    isAdmin,
    isTotals: layer.isTotals,
    hasTerritory: territory !== undefined,
    pins: layer.count,
  });
  const title = t("map.next.firstRoute");
  const particulars: Partial<Record<FirstStep, Partial<Step>>> = {
    route: { title, onPress: props.onRouteAll },
    zoom: { title },
    pinHouses: { title, onPress: props.onLasso },
    second: { title },
    storm: { onPress: () => navigation.navigate("Tabs", { screen: "Storms" }) },
    territory: territory && {
      title: territory.name,
      onPress: () => showOnMap(territory.bounds),
    },
  };
  const detail = t(`map.next.${key}`);
  return { key, title: t("map.empty"), detail, ...particulars[key] };
}

/** Leads from an empty map to a first route, and then back to the route in hand. */
export function NextStep(props: NextStepProps): ReactNode {
  const { surface: backgroundColor, outline: borderColor } = usePalette();
  const [dismissed, setDismissed] = useState<string[]>([]);
  const step = useNextStep(props);
  if (!step || props.isHidden || dismissed.includes(step.key)) return null;

  return (
    <Row style={[styles.card, { backgroundColor, borderColor }]}>
      <StepWords step={step} />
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
});
