import { createRoute } from "./createRoute";
import { routes } from "./Route";
import type { Route } from "./Route";
import * as routeEdits from "./RouteEdits";

export * from "./BestDoors";
export * from "./Planning";
export * from "./Progress";
export * from "./Route";

export type RouteRows = { routes: Route };
export type RouteNotice = "stops_left_out";
export const routeTables = { routes };
export const routeChanges = { createRoute, ...routeEdits };
