import type { SurfaceProps } from "@hailstep/mobile/src/lib/map/Surface";
import type { LeafletMouseEvent } from "leaflet";
import { useRef } from "react";
import type { ReactNode } from "react";
import { useMapEvents } from "react-leaflet";

const HOLD_MS = 600;

type GesturesProps = Pick<SurfaceProps, "onPress" | "onLongPress">;

/** A long press is a held finger, a held mouse button or a right click. */
export function Gestures({ onPress, onLongPress }: GesturesProps): ReactNode {
  const downAt = useRef(Infinity);
  const pointOf = ({ latlng }: LeafletMouseEvent) =>
    ({ lat: latlng.lat, lng: latlng.lng }) as const;

  useMapEvents({
    mousedown: ({ originalEvent }) =>
      (downAt.current = originalEvent.timeStamp),
    click(event) {
      const isHeld = event.originalEvent.timeStamp - downAt.current >= HOLD_MS;
      (isHeld ? onLongPress : onPress)(pointOf(event));
    },
    contextmenu: (event) => onLongPress(pointOf(event)),
  });
  return null;
}
