import { useState } from "react";
import type { ReactNode } from "react";
import { useSyncStatus } from "../../hooks";
import type { PinLayer, Selecting, WeatherLayer } from "../../hooks/map";
import { useStaleText } from "../../hooks/weather";
import { t } from "../../i18n";
import type { TextKey } from "../../i18n";
import { useFilters } from "../../stores/Filters";
import { MapNote } from "./MapNote";

type MapNotesProps = {
  pins: PinLayer;
  weather: WeatherLayer;
  selecting: Selecting;
};

const BRIEFS: Partial<Record<TextKey, TextKey>> = {
  "map.notes.selectFar": "map.brief.zoom",
  "map.notes.statusFar": "map.brief.zoom",
  "map.notes.weatherFar": "map.brief.zoom",
  "map.notes.lasso": "map.brief.lasso",
  "map.notes.hand": "map.brief.hand",
  "map.notes.noneToSelect": "map.brief.noPins",
};

function noteOn(
  { pins, weather, selecting }: MapNotesProps,
  isByStatus: boolean,
): TextKey | null {
  if (selecting.chosen && pins.isTotals) return "map.notes.selectFar";
  if (selecting.isLasso) return "map.notes.lasso";
  if (selecting.chosen && pins.count > 0) return "map.notes.hand";
  if (pins.isLoading) return "map.notes.loadingPins";
  if (selecting.chosen && !selecting.loop) return "map.notes.noneToSelect";
  if (pins.isTotals && isByStatus) return "map.notes.statusFar";
  if (weather.isTooWide) return "map.notes.weatherFar";
  return weather.isLoading ? "map.notes.loadingWeather" : null;
}

/** The one thing that most needs saying about what the map shows. */
export function MapNotes(props: MapNotesProps): ReactNode {
  const isOffline = useSyncStatus().connection === "offline";
  const isByStatus = useFilters(({ pins }) => pins.marks.length > 0);
  const stale = useStaleText();
  const [closed, setClosed] = useState<string[]>([]);

  const note = noteOn(props, isByStatus);
  const brief = note && BRIEFS[note];
  if (note)
    return <MapNote text={t(note)} brief={brief ? t(brief) : undefined} />;
  const [about, text] =
    isOffline && !closed.includes("offline")
      ? (["offline", t("map.notes.offline")] as const)
      : (["stale", stale] as const);
  if (!text || closed.includes(about)) return null;
  return (
    <MapNote
      text={text}
      brief={t(`map.brief.${about}`)}
      onClose={() => setClosed([...closed, about])}
    />
  );
}
