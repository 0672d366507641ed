import type { WatchArea } from "@hailstep/domain";
import { METRES_PER_MILE, boxAround } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, List, ListRow, Screen, Sheet, Text } from "../components";
import { TownSearch } from "../components/weather/TownSearch";
import { WatchAreaSheet } from "../components/weather/WatchAreaSheet";
import { Space } from "../constants";
import { useMember, useRows, useSave } from "../hooks";
import { useAddWatchArea } from "../hooks/weather/useAddWatchArea";
import { t } from "../i18n";
import { MapCanvas, MapColours, UNITED_STATES } from "../map";
import type { MapCircle, MapMarker } from "../map";
import { toastError } from "../stores";

function circleOf({ id, lat, lng, miles }: WatchArea): MapCircle {
  const paint = { colour: MapColours.line, fillOpacity: 0.2, width: 3 };
  return { ...paint, id, lat, lng, metres: miles * METRES_PER_MILE };
}

function handleOf({ id, lat, lng, name }: WatchArea): MapMarker {
  return {
    id,
    lat,
    lng,
    label: name,
    look: { kind: "handle" },
    draggable: true,
  };
}

export function WatchAreasScreen(): ReactNode {
  const { isAdmin } = useMember();
  const areas = sortBy(useRows("watchAreas").rows, ["name"]);
  const save = useSave();
  const add = useAddWatchArea();
  const [openId, setOpenId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const open = areas.find(({ id }) => id === openId);

  function move(id: string, { lat, lng }: LatLng): void {
    const area = areas.find((one) => one.id === id);
    if (!area) return;
    const { name, miles } = area;
    save("saveWatchArea", { id, name, miles, lat, lng }).catch(toastError);
  }

  return (
    <Screen
      scrolls={false}
      footer={
        isAdmin && (
          <Button
            icon="plus"
            label={t("weather.watch.add")}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <MapCanvas
        label={t("weather.watch.title")}
        fit={
          areas.length ? boxAround(areas.map((a) => a.bounds)) : UNITED_STATES
        }
        circles={areas.map(circleOf)}
        markers={isAdmin ? areas.map(handleOf) : []}
        onPress={({ markerIds }) => setOpenId(markerIds[0])}
        onLongPress={isAdmin ? add : undefined}
        onDragEnd={move}
      />
      <List
        data={areas}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, miles } }) => (
          <ListRow
            icon="map-marker-radius-outline"
            title={name}
            detail={t("weather.watch.radius", { miles })}
            onPress={isAdmin ? () => setOpenId(id) : undefined}
          />
        )}
        ListFooterComponent={
          <Text variant="caption" colour="muted" style={{ padding: Space.l }}>
            {t(isAdmin ? "weather.watch.hint" : "weather.watch.adminsEdit")}
          </Text>
        }
      />
      {open && (
        <WatchAreaSheet area={open} onClose={() => setOpenId(undefined)} />
      )}
      {isAdding && (
        <Sheet
          title={t("weather.watch.add")}
          onClose={() => setIsAdding(false)}
        >
          <TownSearch
            onChoose={(place) => add(place).then(() => setIsAdding(false))}
          />
        </Sheet>
      )}
    </Screen>
  );
}
