export * from "./useHouseLayer";
export * from "./useOpening";
export * from "./usePinLayer";
export * from "./usePosition";
export * from "./useSelecting";
export * from "./useShowOnMap";
export * from "./useTerritoryLayer";
export * from "./useWeatherLayer";
