import type { Signal } from "@hailstep/storms";
import { useMemo } from "react";
import { periodOf, showsSignal } from "../../lib/map/Filters";
import type { MapShape } from "../../lib/map/Surface";
import type { Viewport } from "../../lib/map/Viewport";
import { areaShapes, reportSpots } from "../../lib/map/WeatherLayer";
import type { ReportSpot } from "../../lib/map/WeatherLayer";
import { useFilters } from "../../stores/Filters";
import { useNow } from "../useNow";
import { useTextSize } from "../useTextSize";
import { useSignalsIn } from "../weather";

export type WeatherLayer = {
  /** Those in view that pass the filters, weakest first. */
  signals: Signal[];
  spots: ReportSpot[];
  shapes: MapShape[];
  isLoading: boolean;
  isTooWide: boolean;
};

export function useWeatherLayer(viewport: Viewport | null): WeatherLayer {
  const filters = useFilters(({ weather }) => weather);
  const { signals: inView, ...state } = useSignalsIn(viewport?.bounds ?? null, {
    ...periodOf(filters.dates, useNow()),
    warnings: filters.warnings,
  });
  const { growth } = useTextSize();
  const drawn = useMemo(() => {
    const signals = inView.filter((signal) => showsSignal(filters, signal));
    return {
      signals,
      spots: viewport ? reportSpots(signals, viewport, growth) : [],
      shapes: viewport ? areaShapes(signals, viewport) : [],
    };
  }, [inView, filters, viewport, growth]);
  return { ...drawn, ...state };
}
