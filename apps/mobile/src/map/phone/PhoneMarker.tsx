import { isEqual } from "es-toolkit";
import { memo, useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Marker } from "react-native-maps";
import type { MapMarker, SurfaceProps } from "../../lib/map/Surface";
import { MarkerFace } from "../MarkerFace";
import { fromCoordinate, toCoordinate } from "./Coordinates";

const CENTRE = { x: 0.5, y: 0.5 };
/** Long enough for a face to be laid out and painted. */
const PAINT_MS = 400;

type PhoneMarkerProps = MapMarker & Partial<Pick<SurfaceProps, "onDragEnd">>;

/** The map copies a tracked face on every frame, so tracking soon stops. */
export const PhoneMarker = memo(function PhoneMarker(
  marker: PhoneMarkerProps,
): ReactNode {
  const face = JSON.stringify(marker.look);
  const [painted, setPainted] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setPainted(face), PAINT_MS);
    return () => clearTimeout(timer);
  }, [face]);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toCoordinate(marker)}
      anchor={CENTRE}
      zIndex={marker.zIndex}
      draggable={marker.draggable}
      tracksViewChanges={painted !== face}
      onDragEnd={({ nativeEvent }) =>
        marker.onDragEnd?.(marker.id, fromCoordinate(nativeEvent.coordinate))
      }
    >
      <MarkerFace look={marker.look} />
    </Marker>
  );
}, isEqual);
