import { isInBounds } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import type { Fix } from "../Location";
import type { MapDot } from "./Hits";
import { MapColours } from "./Marks";
import type { MapCircle, MapLine } from "./Surface";
import { metresPerPoint } from "./Viewport";
import type { Viewport } from "./Viewport";

const MAX_DOTS = 500;
const DOT_RADIUS = 5;

/** All of them where they are few, or an even sample of those in view. */
export function atMost<Item extends LatLng>(
  most: number,
  items: readonly Item[],
  { bounds }: Viewport,
): readonly Item[] {
  if (items.length <= most) return items;
  const inView = items.filter((item) => isInBounds(bounds, item));
  const stride = Math.ceil(inView.length / most);
  return inView.filter((_, index) => index % stride === 0);
}

export function dotCircles(
  dots: readonly MapDot[],
  viewport: Viewport,
): MapCircle[] {
  // Rounded, so that a pan at the same zoom redraws none of them.
  const metres = Number((DOT_RADIUS * metresPerPoint(viewport)).toPrecision(2));
  return atMost(MAX_DOTS, dots, viewport).map(({ id, lat, lng, colour }) => {
    return { id, lat, lng, colour, metres, fillOpacity: 0.7, width: 1 };
  });
}

export function routeLines(points: readonly LatLng[]): MapLine[] {
  const line = { id: "route", points, colour: MapColours.line, width: 3 };
  return points.length > 1 ? [line] : [];
}

/** The ring within which a phone, or a pin set by one, really is. */
export function accuracyCircles(
  id: string,
  { lat, lng, accuracy: metres }: Fix,
): MapCircle[] {
  const paint = { colour: MapColours.position, fillOpacity: 0.2, width: 1 };
  return metres ? [{ id, lat, lng, metres, ...paint }] : [];
}
