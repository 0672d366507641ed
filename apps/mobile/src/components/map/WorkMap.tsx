import type { Pin, Stop } from "@hailstep/domain";
import {
  boundsOfPoints,
  contains,
  toPosition,
  untangleArea,
} from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode, RefObject } from "react";
import {
  useHouseLayer,
  useOpening,
  useRouteLayer,
  useTerritoryLayer,
  useWeatherLayer,
} from "../../hooks/map";
import type { PinLayer, Selecting } from "../../hooks/map";
import { usePinActions } from "../../hooks/pins";
import { t } from "../../i18n";
import type { Fix } from "../../lib/Location";
import { meaningOf } from "../../lib/map/Press";
import { isAtRoofs } from "../../lib/map/Viewport";
import { MapCanvas, MapColours } from "../../map";
import type { MapHandle, MapHit } from "../../map";
import { useMapView } from "../../stores/MapView";
import { PinEveryHouse } from "../addresses";
import { ListGroup, Sheet } from "../layout";
import { OutcomeSheet } from "../visits";
import { SignalRow } from "../weather";
import { CONTROLS_HEIGHT, MapControls } from "./MapControls";
import { MapNotes } from "./MapNotes";
import { NextStep } from "./NextStep";

const LOOP = { colour: MapColours.line, fillOpacity: 0.15, width: 2 };

type WorkMapProps = {
  map: RefObject<MapHandle | null>;
  layer: PinLayer;
  selecting: Selecting;
  position: Fix | null;
  /** It stays under the list, so as to keep its place. */
  isCovered: boolean;
  /** Whether another screen has asked it to show a place. */
  isSent: boolean;
  onPins(pins: Pin[]): void;
};

/** The team's map: its layers, and what a gesture on each of them does. */
export function WorkMap(props: WorkMapProps): ReactNode {
  const { map, layer: pins, selecting, position } = props;
  const { loop } = selecting;
  const navigation = useNavigation();
  const actions = usePinActions();
  const { viewport } = useMapView();
  const opening = useOpening(viewport, position, props.isSent);
  const weather = useWeatherLayer(viewport);
  const { lines, stops } = useRouteLayer();
  const houses = useHouseLayer(viewport, stops);
  const { territories, shapes: outlines } = useTerritoryLayer(viewport);
  const [open, setOpen] = useState<{ door?: Stop; signals?: Signal[] }>({});
  const close = (): void => setOpen({});

  function openSignal({ id: signalId }: Signal): void {
    close();
    navigation.navigate("Signal", { signalId });
  }

  function press(hit: MapHit): void {
    if (!viewport) return;
    const meant = meaningOf(hit, { pins, weather, houses, stops }, viewport);
    if (meant.show) map.current?.show(meant.show);
    else if (meant.pins) props.onPins(meant.pins);
    else if (selecting.chosen) return;
    else if (meant.signals && meant.signals.length < 2)
      meant.signals.forEach(openSignal);
    else setOpen(meant);
  }

  function drop(point: LatLng): void {
    void actions.drop(point);
    if (viewport && !isAtRoofs(viewport)) {
      map.current?.show(boundsOfPoints([point]));
    }
  }

  function lasso(path: LatLng[]): void {
    const coordinates = [path.map(toPosition)];
    const area = untangleArea({ type: "Polygon", coordinates });
    if (!area) return;
    const near = pins.pinsIn(boundsOfPoints(path));
    const caught = near.filter((pin) => contains(area, pin));
    selecting.add(caught, area);
  }

  function routeAll(): void {
    selecting.add(viewport ? pins.pinsIn(viewport.bounds) : []);
    selecting.buildRoute();
  }

  return (
    <MapCanvas
      ref={map}
      fit={opening}
      covered={CONTROLS_HEIGHT}
      position={position}
      shapes={[
        ...weather.shapes,
        ...outlines,
        ...(loop ? [{ ...LOOP, id: "loop", area: loop }] : []),
      ]}
      lines={lines}
      dots={[...houses, ...stops]}
      markers={[...pins.spots, ...weather.spots].map(({ marker }) => marker)}
      onViewportChange={(now) => useMapView.setState({ viewport: now })}
      onPress={press}
      onLongPress={drop}
      onTrace={selecting.isLasso && !pins.isTotals ? lasso : undefined}
    >
      <MapControls
        isHidden={props.isCovered}
        territories={territories}
        notes={<MapNotes {...{ pins, weather, selecting }} />}
      >
        {loop && <PinEveryHouse area={loop} onDone={selecting.stop} />}
        <NextStep
          layer={pins}
          inView={{ houses: houses.length, territories: territories.length }}
          isHidden={selecting.chosen !== null}
          onLasso={() => selecting.takeUp("lasso")}
          onRouteAll={routeAll}
        />
      </MapControls>
      {open.door && (
        <OutcomeSheet pinId={open.door.id} door={open.door} onClose={close} />
      )}
      {open.signals && (
        <Sheet title={t("map.overlap.signals")} onClose={close}>
          <ListGroup>
            {open.signals.map((signal) => (
              <SignalRow
                key={signal.id}
                signal={signal}
                onPress={() => openSignal(signal)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </MapCanvas>
  );
}
