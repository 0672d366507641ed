import type { SurfaceProps } from "@hailstep/mobile/src/lib/map/Surface";
import type { Map as LeafletMap } from "leaflet";
import "leaflet/dist/leaflet.css";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { MapContainer, Pane, ScaleControl } from "react-leaflet";
import { Camera, cornersOf } from "./Camera";
import { Gestures } from "./Gestures";
import { Ground } from "./Ground";
import {
  BrowserCircle,
  BrowserLine,
  BrowserMarker,
  BrowserShape,
} from "./Overlays";
import "./surface.css";

const WORLD = cornersOf({ south: -85, west: -180, north: 85, east: 180 });

export function LeafletSurface(props: SurfaceProps): ReactNode {
  const { camera, movable, onPress, onDragEnd } = props;
  const [map, setMap] = useState<LeafletMap | null>(null);

  // Chromium specs move the map, and read what it was given, through this.
  useEffect(() => {
    if (map) Object.assign(map.getContainer(), { surface: { map, props } });
  });

  return (
    <div role="group" aria-label={props.label} className="surface">
      <MapContainer
        ref={setMap}
        bounds={cornersOf(camera)}
        maxBounds={WORLD}
        minZoom={2}
        maxZoom={22}
        zoomSnap={0}
        zoomAnimation={false}
        trackResize={false}
        zoomControl={false}
        attributionControl={false}
        dragging={movable}
        keyboard={false}
        touchZoom={movable}
        scrollWheelZoom={movable}
        doubleClickZoom={movable}
      >
        <Camera camera={camera} onBoundsChange={props.onBoundsChange} />
        <Gestures onPress={onPress} onLongPress={props.onLongPress} />
        <Ground />
        <ScaleControl position="bottomleft" metric={false} maxWidth={80} />
        {props.shapes.map((shape) => (
          <BrowserShape key={shape.id} {...shape} />
        ))}
        <Pane name="overShapes" style={{ zIndex: 450 }}>
          {props.lines.map((line) => (
            <BrowserLine key={line.id} {...line} />
          ))}
          {props.circles.map((circle) => (
            <BrowserCircle key={circle.id} {...circle} />
          ))}
        </Pane>
        {props.markers.map((marker) => (
          <BrowserMarker
            key={marker.id}
            {...{ ...marker, onPress, onDragEnd }}
          />
        ))}
      </MapContainer>
    </div>
  );
}
