export * from "./builder/RouteBuilder";
export * from "./RouteMenu";
export * from "./RouteProgress";
export * from "./runner/RouteRunner";
export * from "./WorkList";
