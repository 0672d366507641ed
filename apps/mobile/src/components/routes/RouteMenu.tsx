import { hasStreets, stopsAhead, stopsOf } from "@hailstep/domain";
import type { Route } from "@hailstep/domain";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Sheet } from "..";
import { useFollowDoors, useMember, useRowsById, useSave } from "../../hooks";
import { useRouteActions } from "../../hooks/routes";
import { t } from "../../i18n";
import { toastError } from "../../stores";
import { PersonChoice } from "../team";
import { HiddenStops } from "./HiddenStops";

type RouteMenuProps = { route: Route; onClose(): void; onDeleted?(): void };

export function RouteMenu({
  route,
  onClose,
  onDeleted,
}: RouteMenuProps): ReactNode {
  const { id: routeId, name, assigneeId, status } = route;
  const { userId, isAdmin } = useMember();
  const save = useSave();
  const actions = useRouteActions(route);
  const pins = useRowsById("pins", route.stops).rows;
  useFollowDoors(stopsOf(route));
  const ahead = stopsAhead(route);
  const canReorder = assigneeId === userId && ahead.length > 1;

  const closing = (act: () => Promise<unknown>) => () => {
    onClose();
    act().catch(toastError);
  };

  return (
    <Sheet title={name} onClose={onClose}>
      {isAdmin && status !== "complete" && (
        <>
          <PersonChoice
            label={t("routes.reassign")}
            value={assigneeId}
            onChange={(id) =>
              save("reassignRoute", { routeId, assigneeId: id }).catch(
                toastError,
              )
            }
          />
          <HiddenStops
            key={assigneeId}
            assigneeId={assigneeId}
            pins={pins}
            name={name}
          />
        </>
      )}
      <ListGroup>
        {canReorder && (
          <ListRow
            acts
            icon="map-marker-path"
            title={t("routes.menu.fromHere")}
            onPress={closing(() => actions.reorderRest("shortest"))}
          />
        )}
        {canReorder && hasStreets(ahead) && (
          <ListRow
            acts
            icon="road-variant"
            title={t("routes.menu.byStreet")}
            onPress={closing(() => actions.reorderRest("street"))}
          />
        )}
        {actions.unanswered.length > 0 && (
          <ListRow
            acts
            icon="repeat"
            title={t("routes.secondPass", { count: actions.unanswered.length })}
            onPress={closing(actions.startSecondPass)}
          />
        )}
        {status === "draft" && (
          <ListRow
            acts
            icon="play"
            title={t("routes.menu.start")}
            onPress={closing(actions.start)}
          />
        )}
        {status === "active" && (
          <ListRow
            acts
            icon="flag-checkered"
            title={t("routes.menu.finish")}
            detail={t("routes.menu.finishHint", { count: ahead.length })}
            onPress={closing(() => actions.skip(ahead))}
          />
        )}
        {route.skippedStops.length > 0 && (
          <ListRow
            acts
            icon="undo"
            title={t("routes.menu.reopen", {
              count: route.skippedStops.length,
            })}
            onPress={closing(() =>
              save("reopenStops", { routeId, pinIds: route.skippedStops }),
            )}
          />
        )}
        <ListRow
          acts
          destructive
          icon="trash-can-outline"
          title={t("routes.menu.delete")}
          onPress={closing(
            async () => (await actions.remove()) && onDeleted?.(),
          )}
        />
      </ListGroup>
    </Sheet>
  );
}
