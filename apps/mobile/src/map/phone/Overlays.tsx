import { partsOf, toLatLng } from "@hailstep/geo";
import type { Ring } from "@hailstep/geo";
import { sum } from "es-toolkit";
import { memo } from "react";
import type { ReactNode } from "react";
import { Circle, Polygon, Polyline } from "react-native-maps";
import type { LatLng as Coordinate } from "react-native-maps";
import type {
  MapCircle,
  MapLine,
  MapShape,
  Paint,
} from "../../lib/map/Surface";
import { toCoordinate } from "./Coordinates";

const OVER_SHAPES = 10_000;

type Colours = { fillColor: string; strokeColor: string; strokeWidth: number };

function coloursOf({ colour, fillOpacity, width }: Paint): Colours {
  const alpha = Math.round(fillOpacity * 255).toString(16);
  const fillColor = colour + alpha.padStart(2, "0");
  return { fillColor, strokeColor: colour, strokeWidth: width };
}

function cornersOf(ring: Ring): Coordinate[] {
  return ring.map((corner) => toCoordinate(toLatLng(corner)));
}

type PhoneShapeProps = MapShape & { zIndex: number };

/** Not tappable, so that the map reports each press with its coordinate. */
export const PhoneShape = memo(function PhoneShape(
  props: PhoneShapeProps,
): ReactNode {
  return partsOf(props.area).map(([outer = [], ...holes], index) => (
    <Polygon
      // iOS takes holes with as many corners as before to be the same holes.
      key={`${index} ${sum(holes.flat(2))}`}
      coordinates={cornersOf(outer)}
      holes={holes.map(cornersOf)}
      tappable={false}
      zIndex={props.zIndex}
      {...coloursOf(props)}
    />
  ));
});

export const PhoneLine = memo(function PhoneLine(line: MapLine): ReactNode {
  return (
    <Polyline
      coordinates={line.points.map(toCoordinate)}
      strokeColor={line.colour}
      strokeWidth={line.width}
      tappable={false}
      zIndex={OVER_SHAPES}
    />
  );
});

export const PhoneCircle = memo(function PhoneCircle(
  circle: MapCircle,
): ReactNode {
  return (
    <Circle
      center={toCoordinate(circle)}
      radius={circle.metres}
      zIndex={OVER_SHAPES + 1}
      {...coloursOf(circle)}
    />
  );
});
