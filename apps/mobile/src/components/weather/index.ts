export * from "./RoofHistory";
export * from "./SignalRow";
export * from "./SourcesAndDisclaimer";
export * from "./StaleNotice";
export * from "./StormLine";
export * from "./WeatherLegend";
