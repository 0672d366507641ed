import type { Bounds } from "@hailstep/geo";
import type { SurfaceProps } from "@hailstep/mobile/src/lib/map/Surface";
import type { LatLngBoundsLiteral, Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useRef } from "react";
import type { ReactNode } from "react";
import { useMap } from "react-leaflet";

export function cornersOf(box: Bounds): LatLngBoundsLiteral {
  return [
    [box.south, box.west],
    [box.north, box.east],
  ];
}

export function boundsInView(map: LeafletMap): Bounds {
  const view = map.getBounds();
  return {
    south: view.getSouth(),
    west: Math.max(-180, view.getWest()),
    north: view.getNorth(),
    east: Math.min(180, view.getEast()),
  };
}

type CameraProps = Pick<SurfaceProps, "camera" | "onBoundsChange">;

export function Camera({ camera, onBoundsChange }: CameraProps): ReactNode {
  const map = useMap();
  const shown = useRef<Bounds>(null);
  const report = useEffectEvent(() => onBoundsChange(boundsInView(map)));

  useEffect(() => {
    function settle(): void {
      // A covered screen has no size, so its move waits until it is in front.
      if (map.getContainer().clientHeight === 0) return;
      map.invalidateSize({ animate: false });
      if (shown.current === camera) return;
      shown.current = camera;
      map.fitBounds(cornersOf(camera), { animate: false });
    }
    const moved = (): void => report();
    const sizes = new ResizeObserver(settle);
    map.on("moveend", moved);
    sizes.observe(map.getContainer());
    settle();
    return () => {
      sizes.disconnect();
      map.off("moveend", moved);
    };
  }, [map, camera]);
  return null;
}
