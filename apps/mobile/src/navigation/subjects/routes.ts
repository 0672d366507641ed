import type { ScreenList, Watcher } from "../Routes";

export type RoutesParams = {
  /** Builds from the selection store. `name` is a suggestion. */
  RouteBuilder: { name?: string } | undefined;
  RouteRunner: { routeId: string };
};

export const routesScreens: ScreenList = {};

export const routesWatchers: Watcher[] = [];
