import { routes } from "./Route";
import type { Route } from "./Route";

export * from "./Route";

export type RouteRows = { routes: Route };
export type RouteReason = never;
export type RouteNotice = never;
export const routeTables = { routes };
export const routeChanges = {};
