import { MIN_STOPS, byStreet, stopsAhead, stopsOf } from "@hailstep/domain";
import type { Route, Stop } from "@hailstep/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import { difference } from "es-toolkit";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { useRows, useRowsById, useSave } from "..";
import { t } from "../../i18n";
import { findPosition } from "../../lib/Location";
import { shortened } from "../../lib/routes/Shorten";
import { nameWith } from "../../lib/routes/Wording";
import { confirm, offerUndo, toast } from "../../stores";

type RouteActions = {
  /** The stops where nobody answered, if they are enough for a route. */
  unanswered: Stop[];
  start(): Promise<void>;
  skip(stops: Stop[]): Promise<void>;
  reorderRest(order: "shortest" | "street"): Promise<void>;
  startSecondPass(): Promise<void>;
  /** Asks first, and tells whether the route was deleted. */
  remove(): Promise<boolean>;
};

const idsOf = (stops: Stop[]): string[] => stops.map(({ id }) => id);

/** Leaves out the doors that a second pass, or another route, already awaits. */
function useUnanswered(route: Route): Stop[] {
  const pins = useRowsById("pins", route.stops).rows;
  const awaited = useRows("routes")
    .rows.filter(
      (r) => r.assigneeId === route.assigneeId && r.status === "active",
    )
    .flatMap(stopsAhead);
  const silent = pins.filter(
    ({ id, status }) => status === "no_answer" && route.doneStops.includes(id),
  );
  const stops = stopsOf(route, difference(idsOf(silent), idsOf(awaited)));
  return stops.length < MIN_STOPS ? [] : stops;
}

/** What can be done to a route. Each rejects where it could not be stored. */
export function useRouteActions(route: Route): RouteActions {
  const { id: routeId, name, assigneeId } = route;
  const navigation = useNavigation();
  const save = useSave();
  const [secondPassId] = useState(() => newId());
  const unanswered = useUnanswered(route);
  const reorder = (pinIds: string[]): Promise<void> =>
    save("reorderRoute", { routeId, pinIds });

  return {
    unanswered,
    start: () => save("startRoute", { routeId }),
    async skip(stops) {
      const skipped = { routeId, pinIds: idsOf(stops) };
      await save("skipStops", skipped);
      offerUndo(t("routes.skipped", { count: stops.length }), () =>
        save("reopenStops", skipped),
      );
    },
    async reorderRest(order) {
      toast(t("routes.reordering"));
      const done = stopsOf(route, route.doneStops);
      const here = (await findPosition()) ?? done.at(-1) ?? route.start;
      const sort = order === "street" ? byStreet : shortened;
      await reorder(idsOf([...done, ...(await sort(here, stopsAhead(route)))]));
      offerUndo(t("changes.reorderRoute"), () => reorder(route.stops));
    },
    async startSecondPass() {
      const { lat, lng } = unanswered[0] ?? route.start;
      await save("createRoute", {
        routeId: secondPassId,
        name: nameWith(name, t("routes.secondPassEnding")),
        assigneeId,
        start: { lat, lng },
        stops: unanswered,
      });
      navigation.dispatch(
        StackActions.popTo("RouteRunner", { routeId: secondPassId }),
      );
    },
    async remove() {
      const isSure = await confirm({
        title: t("routes.delete.title", { name }),
        message: t("routes.delete.message"),
        action: t("common.delete"),
        destructive: true,
      });
      if (!isSure) return false;
      await save("deleteRoute", { routeId });
      toast(t("changes.deleteRoute"));
      return true;
    },
  };
}
