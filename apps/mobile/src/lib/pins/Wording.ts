import type { Pin } from "@hailstep/domain";
import { t } from "../../i18n";
import { formatCount, formatDoor } from "../Format";
import { markOf } from "../map/Marks";
import type { MapMarker, PinMark } from "../map/Surface";

const FEET_PER_METRE = 3.28084;

export function markName(mark: PinMark): string {
  return t(
    mark === "do_not_knock" ? "pins.doNotKnock" : `common.status.${mark}`,
  );
}

/** A door that is still to be knocked lies over those that are done. */
export function pinMarker(pin: Pin, isSelected = false): MapMarker {
  const mark = markOf(pin);
  return {
    id: pin.id,
    lat: pin.lat,
    lng: pin.lng,
    label: `${formatDoor(pin)}, ${markName(mark)}`,
    look: { kind: "pin", mark, hasFollowUp: pin.openFollowUps > 0, isSelected },
    zIndex: mark === "new" ? 3 : 2,
  };
}

/** How far off a pin may be that was set where a phone stood. */
export function describeAccuracy(metres: number | null): string | undefined {
  if (metres === null) return undefined;
  return t("pins.rough", { feet: formatCount(metres * FEET_PER_METRE) });
}
