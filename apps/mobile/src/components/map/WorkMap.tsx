import type { Pin } from "@hailstep/domain";
import { boundsOfPoints, contains, toPosition } from "@hailstep/geo";
import type { Area, LatLng } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode, RefObject } from "react";
import { StyleSheet } from "react-native";
import { Space } from "../../constants";
import { useOpening, useTerritoryLayer } from "../../hooks/map";
import type { PinLayer, Selecting } from "../../hooks/map";
import { usePinActions } from "../../hooks/pins";
import { t } from "../../i18n";
import type { Fix } from "../../lib/Location";
import { meaningOf } from "../../lib/map/PinPress";
import { isAtRoofs } from "../../lib/map/Viewport";
import { MapCanvas } from "../../map";
import type { MapHandle, MapHit } from "../../map";
import { useMapView } from "../../stores/MapView";
import { IconButton } from "../forms";
import { Row, Stack } from "../layout";
import { FilterButton } from "./FilterButton";
import { LegendSheet } from "./LegendSheet";
import { MapNotes } from "./MapNotes";
import { NextStep } from "./NextStep";

type WorkMapProps = {
  map: RefObject<MapHandle | null>;
  layer: PinLayer;
  selecting: Selecting;
  position: Fix | null;
  /** It stays under the list, so as to keep its place. */
  isCovered: boolean;
  onPins(pins: Pin[]): void;
};

/** The team's map: its layers, and what a press on each of them does. */
export function WorkMap(props: WorkMapProps): ReactNode {
  const { map, layer, selecting, position } = props;
  const { viewport } = useMapView();
  const opening = useOpening(viewport, position);
  const { territories, shapes: outlines } = useTerritoryLayer(viewport);
  const actions = usePinActions();
  const [isLegendOpen, setIsLegendOpen] = useState(false);

  function press({ markerIds }: MapHit): void {
    const spot = layer.spots.find(({ marker }) => marker.id === markerIds[0]);
    if (spot && viewport) {
      const meant = meaningOf(spot, layer, viewport);
      if ("show" in meant) map.current?.show(meant.show);
      else props.onPins(meant.pins);
    }
  }

  function drop(point: LatLng): void {
    void actions.drop(point);
    if (viewport && !isAtRoofs(viewport))
      map.current?.show(boundsOfPoints([point]));
  }

  function lasso(path: LatLng[]): void {
    const loop: Area = { type: "Polygon", coordinates: [path.map(toPosition)] };
    const near = layer.pinsIn(boundsOfPoints(path));
    selecting.add(near.filter((pin) => contains(loop, pin)));
  }

  function routeAll(): void {
    selecting.add(viewport ? layer.pinsIn(viewport.bounds) : []);
    selecting.buildRoute();
  }

  return (
    <MapCanvas
      ref={map}
      fit={opening}
      position={position}
      shapes={outlines}
      markers={layer.spots.map(({ marker }) => marker)}
      onViewportChange={(now) => useMapView.setState({ viewport: now })}
      onPress={press}
      onLongPress={drop}
      onTrace={selecting.isLasso && !layer.isTotals ? lasso : undefined}
    >
      <Stack style={props.isCovered ? { display: "none" } : styles.over}>
        <Stack style={styles.passing}>
          <Row style={[styles.passing, styles.ends]}>
            <FilterButton />
            <IconButton
              raised
              icon="map-legend"
              label={t("map.legend.title")}
              onPress={() => setIsLegendOpen(true)}
            />
          </Row>
          <MapNotes layer={layer} selecting={selecting} isWeatherFar={false} />
        </Stack>
        <NextStep
          layer={layer}
          isHidden={selecting.chosen !== null}
          onRouteAll={routeAll}
        />
      </Stack>
      {isLegendOpen && (
        <LegendSheet
          territories={territories}
          onClose={() => setIsLegendOpen(false)}
        />
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  over: {
    ...StyleSheet.absoluteFill,
    justifyContent: "space-between",
    padding: Space.s,
    paddingBottom: 32,
    pointerEvents: "box-none",
  },
  passing: { pointerEvents: "box-none" },
  ends: { justifyContent: "space-between" },
});
