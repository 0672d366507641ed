import type { CellCount, Pin } from "@hailstep/domain";
import { padBounds } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import { formatCount } from "../Format";
import { pinMarker } from "../pins/Wording";
import type { Group, Weight } from "./Group";
import { MapColours } from "./Marks";
import type { LabelLook, MapMarker } from "./Surface";

/** A marker, and the pin that a press on it opens or the box that it shows. */
export type PinSpot = { marker: MapMarker; pin: Pin | null; bounds: Bounds };

/** A cell's total stands at the mean of pins that lie about this far around. */
const CELL_REACH_MILES = 0.25;

export function countOfPins(count: number): string {
  return t("map.pins", { count, figure: formatCount(count) });
}

type Flag = "left" | "selected";

export function clusterLook({ count, flagged }: Weight, flag: Flag): LabelLook {
  const figure = formatCount(flagged);
  return {
    kind: "label",
    shape: "tab",
    isSpaced: true,
    colour: MapColours.slate,
    text: formatCount(count),
    note: flagged > 0 ? t(`map.cluster.${flag}`, { figure }) : "",
  };
}

function clusterSpot(group: Group<unknown>, flag: Flag): PinSpot {
  const { lat, lng, count } = group;
  const look = clusterLook(group, flag);
  const label = compact([countOfPins(count), look.note]).join(", ");
  const marker = { id: `${lat} ${lng}`, lat, lng, label, look, zIndex: 2 };
  return { marker, pin: null, bounds: group };
}

/** `chosen` is null unless pins are being selected. */
export function pinSpot(
  group: Group<Pin>,
  chosen: ReadonlySet<string> | null,
  isSmall: boolean,
): PinSpot {
  const pin = group.only;
  if (!pin) return clusterSpot(group, chosen ? "selected" : "left");
  const marker = pinMarker(pin, { isSelected: chosen?.has(pin.id), isSmall });
  return { marker, pin, bounds: group };
}

export function totalSpot(group: Group<CellCount>): PinSpot {
  const bounds = padBounds(group, CELL_REACH_MILES);
  return { ...clusterSpot(group, "left"), bounds };
}
