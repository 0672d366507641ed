export * from "./useDoorChoice";
export * from "./useOneAtATime";
export * from "./useRouteActions";
export * from "./useRouteDoors";
export * from "./useRouteForm";
export * from "./useRoutePlan";
export * from "./useRoutes";
export * from "./useRouteStart";
