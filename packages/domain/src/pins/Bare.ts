import type { View, Write } from "../core";
import type { Pin } from "./Pin";

/** The tables of whose rows a pin keeps no count of its own. */
const UNCOUNTED = ["deals", "followUps", "routes", "evidenceCases"] as const;

/** Whether nothing would go with a pin, once these writes are made. */
export function isBare(pin: Pin, view: View, writes: Write[] = []): boolean {
  return (
    pin.knocks.length + pin.joinedBy.length + pin.photoCount === 0 &&
    !pin.doNotKnock &&
    !pin.lead &&
    UNCOUNTED.every(
      (table) =>
        view.find(table, pin.id).length ===
        writes.filter((w) => w.op === "delete" && w.table === table).length,
    )
  );
}
