import { useState } from "react";
import type { ReactNode } from "react";
import { useSyncStatus } from "../../hooks";
import type { PinLayer, Selecting } from "../../hooks/map";
import { t } from "../../i18n";
import { useFilters } from "../../stores/Filters";
import { MapNote } from "./MapNote";

type MapNotesProps = {
  layer: PinLayer;
  selecting: Selecting;
  isWeatherFar: boolean;
};

/** The one thing that most needs saying about what the map shows. */
export function MapNotes(props: MapNotesProps): ReactNode {
  const { layer, selecting, isWeatherFar } = props;
  const isOffline = useSyncStatus().connection === "offline";
  const isByStatus = useFilters(({ pins }) => pins.marks.length > 0);
  const [knowsOffline, setKnowsOffline] = useState(false);

  if (selecting.chosen) {
    const tool = selecting.isLasso ? "lasso" : "hand";
    return (
      <MapNote text={t(`map.notes.${layer.isTotals ? "selectFar" : tool}`)} />
    );
  }
  if (isOffline && !knowsOffline) {
    return (
      <MapNote
        text={t("map.notes.offline")}
        onClose={() => setKnowsOffline(true)}
      />
    );
  }
  if (layer.isLoading) return <MapNote text={t("map.notes.loading")} />;
  if (layer.isTotals && isByStatus)
    return <MapNote text={t("map.notes.statusFar")} />;
  return isWeatherFar ? <MapNote text={t("map.notes.weatherFar")} /> : null;
}
