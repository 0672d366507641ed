import { Overlay } from "@hailstep/sync";
import { isEqual } from "es-toolkit";
import { doorOf } from "../core";
import type { View, Write } from "../core";
import type { Pin } from "../pins";
import { anyTable, lookupKeys, tableNames } from "../registry";
import type { Edit, Rows } from "../registry";

/** The tables whose rows hang on pins. */
export const hangingTables = tableNames.filter((name) => anyTable(name).onPin);

function hasMoved(before: Pin, after: Pin): boolean {
  return (
    !isEqual(doorOf(before), doorOf(after)) ||
    !isEqual(before.territoryIds, after.territoryIds)
  );
}

function carryAlong(draft: Overlay<Rows>, pin: Pin, after: Pin | null): void {
  if (after && !hasMoved(pin, after)) return;
  for (const table of hangingTables) {
    const { onPin } = anyTable(table);
    for (const row of draft.find(table, pin.id)) {
      const next = after
        ? onPin?.moved(row, after)
        : onPin?.deleted?.(row, pin);
      if (!isEqual(next, row)) draft.put(table, row.id, next ?? null);
    }
  }
}

function markPins(draft: Overlay<Rows>, { table, before, after }: Edit): void {
  const { onPin } = anyTable(table);
  const row = after ?? before;
  if (!row || !onPin?.marks) return;
  for (const pinId of lookupKeys(table, row)) {
    const pin = draft.get("pins", pinId);
    const marked = pin && onPin.marks(pin, before, after);
    if (marked && !isEqual(marked, pin)) draft.put("pins", pinId, marked);
  }
}

/**
 * Writes, with all that follows from them: rows move or go with their pin, and
 * a pin takes its marks from its rows.
 */
export function settle(writes: readonly Write[], view: View): Edit[] {
  const draft = new Overlay<Rows>(view, lookupKeys);
  for (const { op, table, row } of writes) {
    draft.put(table, row.id, op === "delete" ? null : row);
  }
  for (const edit of draft.edits()) {
    if (edit.table === "pins" && edit.before) {
      carryAlong(draft, edit.before, edit.after);
    }
    markPins(draft, edit);
  }
  return draft.edits();
}
