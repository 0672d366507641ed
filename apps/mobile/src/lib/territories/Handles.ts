import { isInBounds, sidesOf, toLatLng } from "@hailstep/geo";
import type { Corner, Sketch } from "@hailstep/geo";
import { TOUCH_SIZE } from "../../constants";
import { t } from "../../i18n";
import type { MapMarker } from "../map/Surface";
import { pointsBetween } from "../map/Viewport";
import type { Viewport } from "../map/Viewport";

/** More than this in view would lie on top of each other. */
const MAX_CORNERS_SHOWN = 120;

/** A corner, or the middle of the side that follows it, which makes a new one. */
type Handle = MapMarker & { corner: Corner; isMiddle: boolean };

/** Null where the map has to be zoomed in first. */
export function handlesOf(
  sketch: Sketch,
  viewport: Viewport,
  selectedId: string | null,
): Handle[] | null {
  const sides = sidesOf(sketch).map(({ ring, at, ...ends }) => {
    const [from, to] = [toLatLng(ends.from), toLatLng(ends.to)];
    return { corner: { ring, at }, from, to };
  });
  const shown =
    sides.length > MAX_CORNERS_SHOWN
      ? sides.filter(({ from }) => isInBounds(viewport.bounds, from))
      : sides;
  if (shown.length > MAX_CORNERS_SHOWN) return null;

  return shown.flatMap(({ corner, from, to }) => {
    const id = `${corner.ring}/${corner.at}`;
    const number = corner.at + 1;
    const atCorner: Handle = {
      ...from,
      id,
      corner,
      isMiddle: false,
      label: t("territories.editor.corner", { number }),
      look: { kind: "handle", isSelected: id === selectedId },
      draggable: true,
    };
    if (pointsBetween(viewport, from, to) < 2 * TOUCH_SIZE) return [atCorner];
    const atMiddle: Handle = {
      ...atCorner,
      lat: (from.lat + to.lat) / 2,
      lng: (from.lng + to.lng) / 2,
      id: `${id}+`,
      isMiddle: true,
      label: t("territories.editor.middle", { number }),
      look: { kind: "handle", isMinor: true },
    };
    return [atCorner, atMiddle];
  });
}
