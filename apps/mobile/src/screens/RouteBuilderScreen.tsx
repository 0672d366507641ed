import { MAX_STOPS, MIN_STOPS } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, EmptyState, OnceFetched, Screen } from "../components";
import { RouteBuilder } from "../components/routes";
import { useRouteDoors } from "../hooks/routes";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";
import { selectPins, toast, useSelection } from "../stores";

export function RouteBuilderScreen({
  navigation,
  route: { params: { name, duePinIds } = {} },
}: ScreenProps<"RouteBuilder">): ReactNode {
  const [pinIds] = useState(duePinIds ?? useSelection.getState().pinIds);
  const { isLoading, ...doors } = useRouteDoors(pinIds);

  function showSaved([routeId, ...others]: string[]): void {
    if (!duePinIds) selectPins([]);
    toast(t("routes.saved", { count: others.length + 1 }));
    if (routeId && others.length === 0) {
      navigation.replace("RouteRunner", { routeId });
    } else {
      navigation.popTo("Tabs", { screen: "Routes" });
    }
  }

  if (!isLoading && doors.stops.length >= MIN_STOPS) {
    return (
      <RouteBuilder
        doors={doors}
        name={name}
        isTimed={Boolean(duePinIds)}
        onSaved={showSaved}
      />
    );
  }
  return (
    <Screen>
      <OnceFetched table="pins" isLoading={isLoading}>
        <EmptyState
          title={t("routes.tooFew.title")}
          message={t("routes.tooFew.message", {
            least: MIN_STOPS,
            most: MAX_STOPS,
          })}
        >
          <Button
            label={t("routes.toMap")}
            onPress={() =>
              navigation.popTo("Tabs", {
                screen: "Map",
                params: { selects: true },
              })
            }
          />
        </EmptyState>
      </OnceFetched>
    </Screen>
  );
}
