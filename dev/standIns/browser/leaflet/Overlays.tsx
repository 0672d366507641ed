import { partsOf, toLatLng } from "@hailstep/geo";
import type {
  MapCircle,
  MapLine,
  MapMarker,
  MapShape,
  Paint,
  SurfaceProps,
} from "@hailstep/mobile/src/lib/map/Surface";
import { MarkerFace } from "@hailstep/mobile/src/map/MarkerFace";
import { divIcon } from "leaflet";
import type { Marker as LeafletMarker, PathOptions } from "leaflet";
import { memo, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { Circle, Marker, Polygon, Polyline } from "react-leaflet";

/** Leaflet stacks markers by their height on the screen, plus this offset. */
const LAYER_HEIGHT = 10_000;

function pathOptions({ colour, fillOpacity, width }: Paint): PathOptions {
  return { color: colour, fillOpacity, weight: width };
}

export const BrowserShape = memo(function BrowserShape(
  shape: MapShape,
): ReactNode {
  const parts = partsOf(shape.area).map((rings) =>
    rings.map((ring) => ring.map(toLatLng)),
  );
  return (
    <Polygon
      interactive={false}
      positions={parts}
      pathOptions={pathOptions(shape)}
    />
  );
});

export const BrowserLine = memo(function BrowserLine(line: MapLine): ReactNode {
  return (
    <Polyline
      interactive={false}
      positions={[...line.points]}
      pathOptions={pathOptions({ ...line, fillOpacity: 0 })}
    />
  );
});

export const BrowserCircle = memo(function BrowserCircle(
  circle: MapCircle,
): ReactNode {
  return (
    <Circle
      interactive={false}
      center={circle}
      radius={circle.metres}
      pathOptions={pathOptions(circle)}
    />
  );
});

type BrowserMarkerProps = MapMarker &
  Pick<SurfaceProps, "onPress" | "onDragEnd">;

export function BrowserMarker(props: BrowserMarkerProps): ReactNode {
  const { id, lat, lng, zIndex = 0 } = props;
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const [html] = useState(() => document.createElement("div"));
  const [icon] = useState(() =>
    divIcon({ html, className: "", iconSize: [0, 0] }),
  );

  function drop(marker: LeafletMarker): void {
    const { lat, lng } = marker.getLatLng();
    marker.setLatLng(position);
    props.onDragEnd(id, { lat, lng });
  }

  return (
    <Marker
      icon={icon}
      position={position}
      keyboard={false}
      draggable={props.draggable}
      zIndexOffset={zIndex * LAYER_HEIGHT}
      eventHandlers={{
        click: () => props.onPress(position),
        dragend: ({ target }) => drop(target),
      }}
    >
      {createPortal(
        <div role="img" aria-label={props.label} className="centred">
          <MarkerFace look={props.look} />
        </div>,
        html,
      )}
    </Marker>
  );
}
