import type { Pin } from "@hailstep/domain";
import { boundsOfPoints } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { IconButton, ListGroup, Screen, Sheet, Stack } from "../components";
import {
  FieldBar,
  KnockSheet,
  PinChoice,
  PinList,
  SelectionBar,
  WorkMap,
} from "../components/map";
import { usePinLayer, usePosition, useSelecting } from "../hooks/map";
import { t } from "../i18n";
import type { Fix } from "../lib/Location";
import { MAX_CHOICES } from "../lib/map/Press";
import type { MapHandle } from "../map";
import type { TabProps } from "../navigation/Routes";
import { selectPins } from "../stores";
import { NO_FILTERS, useFilters } from "../stores/Filters";
import { useMapView } from "../stores/MapView";

/** The screen goes when its workspace is left, and the next one starts afresh. */
function forgetMap(): void {
  useMapView.setState({ viewport: null });
  useFilters.setState(NO_FILTERS);
  selectPins([]);
}

export function MapScreen({ navigation, route }: TabProps<"Map">): ReactNode {
  const map = useRef<MapHandle>(null);
  const { viewport } = useMapView();
  const selecting = useSelecting();
  const layer = usePinLayer(viewport, selecting.chosen);
  const { position, locate } = usePosition();
  const [isList, setIsList] = useState(false);
  const [knockAt, setKnockAt] = useState<Fix | null>(null);
  const [stacked, setStacked] = useState<Pin[] | null>(null);
  useEffect(() => forgetMap, []);

  function show(box: Bounds): void {
    setIsList(false);
    map.current?.show(box);
  }

  const asked = route.params?.show;
  useEffect(() => {
    if (!asked) return;
    show(asked);
    navigation.setParams({ show: undefined });
  }, [asked, navigation]);

  const selects = route.params?.selects;
  const { takeUp } = selecting;
  useEffect(() => {
    if (!selects) return;
    takeUp("hand");
    navigation.setParams({ selects: undefined });
  }, [selects, takeUp, navigation]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <>
          <IconButton
            icon="magnify"
            colour="onSlate"
            label={t("common.search")}
            onPress={() => navigation.navigate("Search")}
          />
          <IconButton
            icon={isList ? "map-outline" : "format-list-bulleted"}
            colour="onSlate"
            label={t(isList ? "map.showMap" : "map.showList")}
            onPress={() => setIsList(!isList)}
          />
        </>
      ),
    });
  }, [navigation, isList]);

  function choose(pin: Pin): void {
    if (selecting.chosen) return selecting.toggle(pin);
    setStacked(null);
    navigation.navigate("Pin", { pinId: pin.id });
  }

  function chooseAmong(pins: Pin[]): void {
    if (pins.length > MAX_CHOICES) setIsList(true);
    else if (pins.length > 1) setStacked(pins);
    else pins.forEach(choose);
  }

  const shared = { layer, selecting, position };
  const footer = selecting.chosen ? (
    <SelectionBar selecting={selecting} hasTools={!isList} />
  ) : (
    <FieldBar
      locate={locate}
      onSelect={() => selecting.takeUp(isList ? "hand" : "lasso")}
      onKnock={(fix) => {
        setKnockAt(fix);
        map.current?.show(boundsOfPoints([fix]));
      }}
      onRecentre={(fix) => show(boundsOfPoints([fix]))}
    />
  );

  return (
    <Screen scrolls={false} footer={footer}>
      <Stack fill aria-hidden={isList}>
        <WorkMap
          {...shared}
          map={map}
          isCovered={isList}
          isSent={asked !== undefined}
          onPins={chooseAmong}
        />
      </Stack>
      {isList && viewport && (
        <PinList {...shared} bounds={viewport.bounds} onPress={choose} />
      )}
      {knockAt && (
        <KnockSheet position={knockAt} onClose={() => setKnockAt(null)} />
      )}
      {stacked && (
        <Sheet title={t("map.overlap.pins")} onClose={() => setStacked(null)}>
          <ListGroup>
            {stacked.map((pin) => (
              <PinChoice
                key={pin.id}
                pin={pin}
                chosen={selecting.chosen}
                onPress={choose}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </Screen>
  );
}
