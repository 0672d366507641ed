import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSyncStatus } from "../../hooks";
import type { PinLayer, Selecting, WeatherLayer } from "../../hooks/map";
import { t } from "../../i18n";
import type { TextKey } from "../../i18n";
import { useFilters } from "../../stores/Filters";
import { StaleNotice } from "../weather";
import { MapNote } from "./MapNote";

type MapNotesProps = {
  pins: PinLayer;
  weather: WeatherLayer;
  selecting: Selecting;
};

function noteOn(
  { pins, weather, selecting }: MapNotesProps,
  isByStatus: boolean,
): TextKey | null {
  if (selecting.chosen && pins.isTotals) return "map.notes.selectFar";
  if (selecting.isLasso) return "map.notes.lasso";
  if (selecting.chosen) return "map.notes.hand";
  if (pins.isLoading) return "map.notes.loadingPins";
  if (pins.isTotals && isByStatus) return "map.notes.statusFar";
  if (weather.isTooWide) return "map.notes.weatherFar";
  return weather.isLoading ? "map.notes.loadingWeather" : null;
}

/** The one thing that most needs saying about what the map shows. */
export function MapNotes(props: MapNotesProps): ReactNode {
  const isOffline = useSyncStatus().connection === "offline";
  const isByStatus = useFilters(({ pins }) => pins.marks.length > 0);
  const [knowsOffline, setKnowsOffline] = useState(false);

  if (isOffline && !knowsOffline && !props.selecting.chosen) {
    return (
      <MapNote
        text={t("map.notes.offline")}
        onClose={() => setKnowsOffline(true)}
      />
    );
  }
  const note = noteOn(props, isByStatus);
  if (note) return <MapNote text={t(note)} />;
  return (
    <View style={{ pointerEvents: "none" }}>
      <StaleNotice />
    </View>
  );
}
