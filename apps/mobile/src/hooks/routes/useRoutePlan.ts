import { byStreet, planRoutes } from "@hailstep/domain";
import type { PlannedRoute, Stop } from "@hailstep/domain";
import { pathMiles } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { noop, sortBy, sumBy } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import { reorderItems } from "react-native-reorderable-list";
import { shortened } from "../../lib/routes/Shorten";
import { useSame } from "../useSame";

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

function inTurn(stops: Stop[], turn: readonly Stop[]): Stop[] {
  const places = new Map(turn.map(({ id }, place) => [id, place]));
  return sortBy(stops, [({ id }) => places.get(id) ?? turn.length]);
}

function milesOf(routes: PlannedRoute[]): number {
  return sumBy(routes, ({ start, stops }) => pathMiles(start, stops));
}

function useShortest(of: PlannedRoute[]): PlannedRoute[] | null {
  const [found, setFound] = useState<Record<"of" | "routes", PlannedRoute[]>>();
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
  // A teammate's knock renews the rows, and need not start the search again.
  const given = useSame({ start, stops, assigneeIds });
  const nearest = useMemo(
    () =>
      given.start
        ? planRoutes(given.start, given.stops, given.assigneeIds)
        : [],
    [given],
  );
  const shortest = useShortest(nearest);
  const [order, setOrder] = useState<Order | Stop[]>("nearest");

  const routes = useMemo(() => {
    if (order === "nearest") return nearest;
    if (order === "shortest") return shortest ?? nearest;
    return nearest.map((route) => ({
      ...route,
      stops:
        order === "street"
          ? byStreet(route.start, route.stops)
          : inTurn(route.stops, order === "given" ? given.stops : order),
    }));
  }, [order, nearest, shortest, given]);
  const longer = routes === shortest ? nearest : routes;

  return {
    routes,
    miles: milesOf(routes),
    order: Array.isArray(order) ? undefined : order,
    saving: shortest && milesOf(longer) - milesOf(shortest),
    setOrder,
    move: (moved, from, to) =>
      setOrder(
        routes.flatMap((route) =>
          route === moved ? reorderItems(route.stops, from, to) : route.stops,
        ),
      ),
  };
}
