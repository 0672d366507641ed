import type { Stop } from "@hailstep/domain";
import { boundsOfPoints } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import type { ComponentProps, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { t } from "../../i18n";
import { formatDoor } from "../../lib/Format";
import { routeLines } from "../../lib/map/Drawing";
import { MapCanvas, MapColours } from "../../map";
import type { MapMarker } from "../../map";

type RouteMapProps = Partial<ComponentProps<typeof MapCanvas>> & {
  start: LatLng;
  stops: Stop[];
  /** The stops that wear their number, the foremost first. The rest are dots. */
  numbered: Stop[];
  /** The stops of routes that are being built beside this one. */
  others?: Stop[];
};

/** A route's line and stops. A map that fails leaves the rest of the screen. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const {
    start,
    stops,
    numbered,
    others = [],
    markers = [],
    ...canvas
  } = props;
  const numbers = numbered.map((stop, rank): MapMarker => {
    const text = String(stops.findIndex(({ id }) => id === stop.id) + 1);
    const colour = rank === 0 ? MapColours.chalk : MapColours.slate;
    return {
      ...stop,
      label: `${text}. ${formatDoor(stop)}`,
      look: { kind: "label", text, colour },
      zIndex: rank === 0 ? 5 : 4,
    };
  });
  return (
    <ErrorBoundary fallback={null}>
      <MapCanvas
        {...canvas}
        label={t("routes.map")}
        fit={boundsOfPoints(stops.length > 0 ? [...stops, ...others] : [start])}
        lines={routeLines([start, ...stops])}
        dots={[
          ...others.map((stop) => ({ ...stop, colour: MapColours.line })),
          ...stops.map((stop) => ({ ...stop, colour: MapColours.white })),
        ]}
        markers={[...markers, ...numbers]}
      />
    </ErrorBoundary>
  );
}
