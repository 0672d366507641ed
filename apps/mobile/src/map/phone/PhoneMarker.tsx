import { isEqual } from "es-toolkit";
import { memo, useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarkerProps } from "react-native-maps";
import { useTextSize } from "../../hooks/useTextSize";
import type { MapMarker, SurfaceProps } from "../../lib/map/Surface";
import { MarkerFace } from "../MarkerFace";
import { fromCoordinate, toCoordinate } from "./Coordinates";
import { imageOf } from "./MarkImages";

const CENTRE = { x: 0.5, y: 0.5 };
/** Long enough for a face to be laid out and painted. */
const PAINT_MS = 500;

/** The map copies a tracked face on every frame, so tracking soon stops. */
function PaintedMarker(props: MapMarkerProps): ReactNode {
  const { growth } = useTextSize();
  const [paintedAt, setPaintedAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setPaintedAt(growth), PAINT_MS);
    return () => clearTimeout(timer);
  }, [growth]);
  return <Marker {...props} tracksViewChanges={paintedAt !== growth} />;
}

type PhoneMarkerProps = MapMarker &
  Partial<Pick<SurfaceProps, "onDragEnd">> & { isGoogle: boolean };

/** A plain status is a bundled image, which costs the map far less than a view. */
export const PhoneMarker = memo(function PhoneMarker(
  marker: PhoneMarkerProps,
): ReactNode {
  const { id, look, zIndex, draggable } = marker;
  const image = imageOf(look);
  const shared: MapMarkerProps = {
    identifier: id,
    accessibilityLabel: marker.label,
    coordinate: toCoordinate(marker),
    anchor: CENTRE,
    zIndex,
    draggable,
    onDragEnd: ({ nativeEvent }) =>
      marker.onDragEnd?.(id, fromCoordinate(nativeEvent.coordinate)),
  };
  // Google's map on iOS wraps an `image` in a tracked view, and alone has `icon`.
  if (image && marker.isGoogle && Platform.OS === "ios")
    return <Marker {...shared} icon={image} />;
  if (image) return <Marker {...shared} image={image} />;
  return (
    <PaintedMarker key={JSON.stringify(look)} {...shared}>
      <MarkerFace look={look} />
    </PaintedMarker>
  );
}, isEqual);
