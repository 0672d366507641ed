import { create } from "zustand";
import { MAX_DAYS_BACK } from "../lib/map/Filters";
import type { PinFilters, WeatherFilters } from "../lib/map/Filters";

type Filters = { weather: WeatherFilters; pins: PinFilters };

export const NO_FILTERS: Filters = {
  weather: {
    dates: MAX_DAYS_BACK,
    hazard: "all",
    leastScore: 0,
    warnings: false,
  },
  pins: { marks: [], onlyUnknocked: false },
};

/** Never kept past a restart, so that no one starts a day with doors hidden. */
export const useFilters = create(() => NO_FILTERS);

export function filterWeather(change: Partial<WeatherFilters>): void {
  useFilters.setState(({ weather }) => ({
    weather: { ...weather, ...change },
  }));
}

/** Either filter takes the other's place, since together they hide every pin. */
export function filterPins(filter: Partial<PinFilters>): void {
  useFilters.setState({ pins: { ...NO_FILTERS.pins, ...filter } });
}
