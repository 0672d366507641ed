import type { Pin } from "@hailstep/domain";
import { FEET_PER_MILE, METRES_PER_MILE } from "@hailstep/geo";
import { t } from "../../i18n";
import { formatCount, formatDoor } from "../Format";
import { markOf } from "../map/Marks";
import type { MapMarker, PinLook, PinMark } from "../map/Surface";

/** A door to knock lies over those that are done, and one to avoid over all. */
const LAYERS: Partial<Record<PinMark, number>> = { new: 3, do_not_knock: 4 };

export function markName(mark: PinMark): string {
  return t(
    mark === "do_not_knock" ? "pins.doNotKnock" : `common.status.${mark}`,
  );
}

export function pinMarker(
  pin: Pin,
  look: Pick<PinLook, "isSelected" | "isSmall"> = {},
): MapMarker {
  const mark = markOf(pin);
  return {
    id: pin.id,
    lat: pin.lat,
    lng: pin.lng,
    label: `${formatDoor(pin)}, ${markName(mark)}`,
    look: { kind: "pin", mark, hasFollowUp: pin.openFollowUps > 0, ...look },
    zIndex: LAYERS[mark] ?? 2,
  };
}

export function formatFeet(metres: number): string {
  return formatCount((metres / METRES_PER_MILE) * FEET_PER_MILE);
}
