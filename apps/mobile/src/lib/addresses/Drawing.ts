import type { Survey } from "@hailstep/file-formats";
import type { Area, LatLng } from "@hailstep/geo";
import type { MapDot } from "../map/Hits";
import { MapColours } from "../map/Marks";
import type { MapShape } from "../map/Surface";

const MAX_SHAPES = 200;

export function dotsAt(points: readonly LatLng[]): MapDot[] {
  const colour = MapColours.line;
  return points.map(({ lat, lng }, index) => ({
    id: String(index),
    lat,
    lng,
    colour,
  }));
}

function outlineShape(id: string, area: Area): MapShape {
  return { id, area, colour: MapColours.line, fillOpacity: 0.15, width: 1 };
}

/** A sample of a file's rows, to draw. */
export function drawingOf({ spread }: Survey): {
  dots: MapDot[];
  shapes: MapShape[];
} {
  return {
    dots: dotsAt(spread.flatMap((row) => ("place" in row && row.place) || [])),
    shapes: spread
      .flatMap((row) =>
        "polygon" in row ? outlineShape(String(row.line), row.polygon) : [],
      )
      .slice(0, MAX_SHAPES),
  };
}
