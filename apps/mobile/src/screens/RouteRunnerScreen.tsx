import { useLayoutEffect, useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  EmptyState,
  IconButton,
  OnceFetched,
  Screen,
} from "../components";
import { RouteMenu, RouteRunner } from "../components/routes";
import { useSyncStatus } from "../hooks";
import { useRouteSeen } from "../hooks/inbox/useRouteSeen";
import { useRouteById } from "../hooks/routes";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

export function RouteRunnerScreen({
  navigation,
  route: { params },
}: ScreenProps<"RouteRunner">): ReactNode {
  const { route, isLoading } = useRouteById(params.routeId);
  const [showsMap, setShowsMap] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  const title = route?.name;
  useRouteSeen(params.routeId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: title ?? t("routes.route"),
      headerRight: () =>
        title && (
          <>
            <IconButton
              colour="onSlate"
              icon={showsMap ? "format-list-numbered" : "map-outline"}
              label={t(showsMap ? "routes.showList" : "routes.showMap")}
              onPress={() => setShowsMap(!showsMap)}
            />
            <IconButton
              colour="onSlate"
              icon="dots-vertical"
              label={t("routes.menu.label", { name: title })}
              onPress={() => setShowsMenu(true)}
            />
          </>
        ),
    });
  }, [navigation, title, showsMap]);

  if (!route)
    return <NoRoute isLoading={isLoading} onBack={navigation.goBack} />;
  return (
    <>
      <RouteRunner key={route.id} route={route} showsMap={showsMap} />
      {showsMenu && (
        <RouteMenu
          route={route}
          onClose={() => setShowsMenu(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}

type NoRouteProps = { isLoading: boolean; onBack(): void };

function NoRoute({ isLoading, onBack }: NoRouteProps): ReactNode {
  const { isCatchingUp, isRefused, connection } = useSyncStatus();
  const mayYetCome =
    isLoading || (isCatchingUp && !isRefused && connection !== "offline");
  return (
    <Screen>
      <OnceFetched table="routes" isLoading={mayYetCome}>
        <EmptyState
          title={t("routes.gone.title")}
          message={t("routes.gone.message")}
        >
          <Button
            kind="secondary"
            label={t("common.crash.leave")}
            onPress={onBack}
          />
        </EmptyState>
      </OnceFetched>
    </Screen>
  );
}
