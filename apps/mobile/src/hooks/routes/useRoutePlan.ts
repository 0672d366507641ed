import { byStreet, planRoutes } from "@hailstep/domain";
import type { PlannedRoute, Stop } from "@hailstep/domain";
import { pathMiles } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { intersection, noop, sumBy } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import { reorderItems } from "react-native-reorderable-list";
import { shortened } from "../../lib/routes/Shorten";
import { useSame } from "./useSame";

export type Order = "nearest" | "shortest" | "street" | "given";

export type RoutePlan = {
  routes: PlannedRoute[];
  miles: number;
  /** None once a stop has been moved by hand. */
  order: Order | undefined;
  /** The miles that the shortest order saves, or null while it is sought. */
  saving: number | null;
  setOrder(order: Order): void;
  move(route: PlannedRoute, from: number, to: number): void;
};

/** Another order of the routes in `of`, which lapses once those change. */
type Variant = { of: PlannedRoute[]; routes: PlannedRoute[] };

function milesOf(routes: PlannedRoute[]): number {
  return sumBy(routes, ({ start, stops }) => pathMiles(start, stops));
}

function useShortest(of: PlannedRoute[]): PlannedRoute[] | null {
  const [found, setFound] = useState<Variant>();
  useEffect(() => {
    const search = new AbortController();
    async function shortenEach(): Promise<void> {
      const routes: PlannedRoute[] = [];
      for (const route of of) {
        const stops = await shortened(route.start, route.stops, search.signal);
        routes.push({ ...route, stops });
      }
      setFound({ of, routes });
    }
    shortenEach().catch(noop);
    return () => search.abort();
  }, [of]);
  return found?.of === of ? found.routes : null;
}

/** Routes by nearest neighbour at once, and in any other order on request. */
export function useRoutePlan(
  start: LatLng | undefined,
  stops: Stop[],
  assigneeIds: string[],
): RoutePlan {
  // A teammate's knock renews the rows, and must not undo a dragged order.
  const given = useSame({ start, stops, assigneeIds });
  const nearest = useMemo(
    () =>
      given.start
        ? planRoutes(given.start, given.stops, given.assigneeIds)
        : [],
    [given],
  );
  const shortest = useShortest(nearest);
  const [order, setOrder] = useState<Order>("nearest");
  const [moved, setMoved] = useState<Variant>();

  const ordered = useMemo(() => {
    if (order === "nearest") return nearest;
    if (order === "shortest") return shortest ?? nearest;
    return nearest.map((route) => ({
      ...route,
      stops:
        order === "street"
          ? byStreet(route.start, route.stops)
          : intersection(given.stops, route.stops),
    }));
  }, [order, nearest, shortest, given]);
  const routes = moved?.of === nearest ? moved.routes : ordered;

  return {
    routes,
    miles: milesOf(routes),
    order: routes === ordered ? order : undefined,
    saving:
      shortest &&
      milesOf(routes === shortest ? nearest : routes) - milesOf(shortest),
    setOrder(chosen) {
      setOrder(chosen);
      setMoved(undefined);
    },
    move(route, from, to) {
      const altered = { ...route, stops: reorderItems(route.stops, from, to) };
      setMoved({
        of: nearest,
        routes: routes.map((r) => (r === route ? altered : r)),
      });
    },
  };
}
