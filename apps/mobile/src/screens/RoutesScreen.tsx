import type { Route } from "@hailstep/domain";
import { orderBy } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  OnceFetched,
  Screen,
} from "../components";
import {
  RouteMenu,
  RouteProgress,
  WhoseChoice,
  WorkList,
} from "../components/routes";
import { useMember, useTeam } from "../hooks";
import { useRoutes } from "../hooks/routes";
import { t } from "../i18n";
import { formatAs } from "../lib/Format";
import { RECENT_MONTHS } from "../lib/sync/Following";
import type { TabProps } from "../navigation/Routes";

/** Open routes in the order in which they were made, and the latest done first. */
function inTurn(routes: Route[], status: Route["status"]): Route[] {
  const some = routes.filter((route) => route.status === status);
  return status === "complete"
    ? orderBy(some, ["updatedAt"], ["desc"])
    : orderBy(some, ["createdAt", "name"], ["asc"]);
}

export function RoutesScreen({ navigation }: TabProps<"Routes">): ReactNode {
  const { userId, isAdmin, workspace } = useMember();
  const { nameOf } = useTeam();
  const [isTeam, setIsTeam] = useState(true);
  // A large team completes hundreds a month, so those wait for the list's end.
  const [months, setMonths] = useState(isAdmin ? 0 : RECENT_MONTHS);
  const showRecent = (): void => setMonths(Math.max(months, RECENT_MONTHS));
  const [menuId, setMenuId] = useState<string>();
  const { rows, isLoading, since } = useRoutes(months);
  const inMenu = rows.find(({ id }) => id === menuId);
  // A rep is not shown an admin's draft until it is handed over.
  const routes = rows.filter((route) =>
    isAdmin
      ? isTeam || route.assigneeId === userId
      : route.status !== "draft" || route.requestedBy === null,
  );

  const groups = (["active", "draft", "complete"] as const)
    .filter((status) => status !== "complete" || months > 0)
    .map((status) => ({
      title: t(`routes.groups.${status}`),
      items: inTurn(routes, status),
    }));
  const isEmpty = groups.every(({ items }) => items.length === 0);
  if (months === 0 && isEmpty && !isLoading) showRecent();

  return (
    <Screen
      scrolls={false}
      footer={
        <Button
          kind={routes.length > 0 ? "secondary" : "primary"}
          icon="plus"
          label={t("routes.new")}
          onPress={() => navigation.navigate("Map", { selects: true })}
        />
      }
    >
      {isAdmin && <WhoseChoice isTeam={isTeam} onChange={setIsTeam} />}
      <WorkList
        groups={groups}
        onEndReached={showRecent}
        empty={
          <OnceFetched table="routes" isLoading={isLoading}>
            <EmptyState
              title={t("routes.empty.title")}
              message={t("routes.empty.message")}
            />
          </OnceFetched>
        }
        footer={
          isAdmin && workspace.createdAt < since ? (
            <Button
              kind="plain"
              label={t("routes.earlier", {
                month: formatAs(since, "LLLL yyyy", "UTC"),
              })}
              onPress={() => setMonths(months + 1)}
            />
          ) : undefined
        }
        renderItem={(route) => (
          <ListRow
            title={route.name}
            detail={
              route.assigneeId === userId ? undefined : nameOf(route.assigneeId)
            }
            onPress={() =>
              navigation.navigate("RouteRunner", { routeId: route.id })
            }
            actions={
              <IconButton
                icon="dots-vertical"
                label={t("routes.menu.label", { name: route.name })}
                onPress={() => setMenuId(route.id)}
              />
            }
          >
            <RouteProgress route={route} />
          </ListRow>
        )}
      />
      {inMenu && (
        <RouteMenu route={inMenu} onClose={() => setMenuId(undefined)} />
      )}
    </Screen>
  );
}
