import { hangingTables, remove, update } from "@hailstep/domain";
import type { Import, Pin, View, Write } from "@hailstep/domain";
import { readAll } from "@hailstep/sync";
import { compact, union } from "es-toolkit";
import type { Outcome } from "../Parts";
import { withoutFill } from "./Fills";

/** Whether a person, or a later import, has done anything with a pin. */
function isInUse(
  pin: Pin,
  record: Import,
  rowsOnIt: readonly object[],
): boolean {
  return (
    rowsOnIt.length > 0 ||
    pin.version > 0 ||
    pin.joinedBy.length > 0 ||
    pin.updatedAt !== pin.createdAt ||
    (pin.lead !== null && pin.lead.importId !== record.id)
  );
}

/** What undoes one part's pins and marks, and how many of its pins have to stay. */
export function pinsTakenBack(
  view: View,
  record: Import,
  { made, filled }: Outcome,
): { writes: Write[]; kept: number } {
  const ids = union(
    made,
    filled.map(({ id }) => id),
  );
  const pins = compact(readAll(ids, (id) => view.get("pins", id)));
  let kept = 0;
  const writes = pins.flatMap((pin) => {
    const ourMark = view
      .find("doNotKnockMarks", pin.id)
      .find(({ at }) => at === record.createdAt);
    if (made.includes(pin.id)) {
      const rowsOnIt = hangingTables
        .flatMap((table) => view.find(table, pin.id))
        .filter((row) => row !== ourMark);
      if (!isInUse(pin, record, rowsOnIt)) return [remove("pins", pin)];
      kept++;
    }
    const emptied = filled
      .filter(({ id }) => id === pin.id && !made.includes(id))
      .reduce((held, fill) => withoutFill(held, fill, record.id), pin);
    return compact([
      emptied !== pin && update("pins", emptied),
      ourMark && remove("doNotKnockMarks", ourMark),
    ]);
  });
  return { writes, kept };
}
