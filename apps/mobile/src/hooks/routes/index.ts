export * from "./useDoorChoice";
export * from "./useRouteActions";
export * from "./useRouteDoors";
export * from "./useRouteForm";
export * from "./useRoutePlan";
export * from "./useRoutes";
export * from "./useRouteStart";
