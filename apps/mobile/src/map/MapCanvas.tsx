import type { Bounds, LatLng } from "@hailstep/geo";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../hooks";
import { t } from "../i18n";
import type { Fix } from "../lib/Location";
import { accuracyCircles, atMost, dotCircles } from "../lib/map/Drawing";
import { hitAt } from "../lib/map/Hits";
import type { MapDot, MapHit } from "../lib/map/Hits";
import { MapColours } from "../lib/map/Marks";
import { MAX_MARKERS } from "../lib/map/Surface";
import type { MapMarker, SurfaceProps } from "../lib/map/Surface";
import { placeAt } from "../lib/map/Viewport";
import type { Viewport } from "../lib/map/Viewport";
import { Tracer } from "./Tracer";
import { useCamera } from "./useCamera";
import { Veil } from "./Veil";

export type MapHandle = { show(box: Bounds): void };

type Passed = Omit<SurfaceProps, "camera" | "onBoundsChange" | "onPress">;

type MapCanvasProps = Partial<Passed> & {
  /** Shown with a margin at first, and again whenever its values change. */
  fit: Bounds;
  /** How much of its top lies under controls, which what it shows stays clear of. */
  covered?: number;
  ref?: Ref<MapHandle>;
  /** Without one, it takes the room that its parent has left. */
  height?: number;
  dots?: readonly MapDot[];
  /** Where the phone is. */
  position?: Fix | null;
  onPress?(hit: MapHit): void;
  /** While this is given, a finger draws a path and does not move the map. */
  onTrace?(path: LatLng[]): void;
  onViewportChange?(viewport: Viewport): void;
  /** Controls to lay over it. Its bottom edge holds the imagery's credits. */
  children?: ReactNode;
};

function positionMarker({ lat, lng }: Fix): MapMarker {
  const label = t("map.myPosition");
  return { id: "position", lat, lng, label, look: { kind: "position" } };
}

/** Every map in the app: the entry point's surface, and all that is decided. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { shapes = [], circles = [], dots = [], markers = [] } = props;
  const { height, covered, position, onTrace } = props;
  const { MapSurface } = useServices();
  const { placed, show, setSize, setBounds } = useCamera(props.fit);
  const viewport = placed?.viewport;

  useImperativeHandle(props.ref, () => ({ show }));
  const report = useEffectEvent((now: Viewport) =>
    props.onViewportChange?.(now),
  );
  useEffect(() => void (viewport && report(viewport)), [viewport]);

  return (
    <View
      style={[styles.frame, height ? { height } : { flex: 1 }]}
      onLayout={({ nativeEvent }) =>
        setSize({ ...nativeEvent.layout, covered })
      }
    >
      {viewport && (
        <MapSurface
          label={props.label ?? t("common.tabs.Map")}
          camera={placed.camera}
          movable={props.movable ?? true}
          shapes={shapes}
          lines={props.lines ?? []}
          circles={[
            ...circles,
            ...(position ? accuracyCircles("position", position) : []),
            ...dotCircles(dots, viewport),
          ]}
          markers={[
            ...(position ? [positionMarker(position)] : []),
            ...atMost(MAX_MARKERS - 1, markers, viewport),
          ]}
          onBoundsChange={setBounds}
          onPress={(point) =>
            props.onPress?.(hitAt(viewport, point, { markers, dots, shapes }))
          }
          onLongPress={(point) => props.onLongPress?.(point)}
          onDragEnd={(id, point) => props.onDragEnd?.(id, point)}
        />
      )}
      {viewport && onTrace && (
        <Tracer
          onTrace={(path) => onTrace(path.map((at) => placeAt(viewport, at)))}
        />
      )}
      <Veil />
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: MapColours.slate },
});
