import type { Tombstone } from "@hailstep/sync";
import { difference, isString } from "es-toolkit";
import { anyTable, lookupKeys } from "../registry";
import type { AnyEdit } from "../registry";

/** What a tombstone says: all that an edit took from a row, and no content. */
export type Trace = Pick<Tombstone, "table" | "rowId" | "scopes"> & {
  /** The version that a pin or a deal had reached. Older tombstones lack it. */
  version?: number;
  /** The pins to which a route, follow-up or deal no longer sends this person. */
  released?: { userId: string; pinIds: string[] };
};

/** The traces that name an id, each with its time in milliseconds. */
export type Past = (id: string) => readonly (Trace & { at: number })[];

function releasedBy({ table, before, after }: AnyEdit): Trace["released"] {
  const userId = before?.assigneeId;
  if (!before || !isString(userId)) return undefined;
  const kept = after?.assigneeId === userId ? lookupKeys(table, after) : [];
  // The row that a restore replaces may be damaged in any way.
  const held = [lookupKeys(table, before)].flat().filter(isString);
  const pinIds = difference(held, kept);
  return pinIds.length > 0 ? { userId, pinIds } : undefined;
}

/** Null where an edit takes nothing away. `held` are the row's stored scopes. */
export function traceOf(edit: AnyEdit, held?: string[]): Trace | null {
  const { table, before, after } = edit;
  if (!before) return null;
  const { scopes } = anyTable(table);
  const lost = difference(held ?? scopes(before), after ? scopes(after) : []);
  const released = releasedBy(edit);
  const { id: rowId, version } = before;
  const isMadeAnew = Number(after?.version) < Number(version);
  if (lost.length === 0 && !released && !isMadeAnew) return null;
  return {
    table,
    rowId,
    scopes: lost,
    ...(typeof version === "number" && { version }),
    ...(released && { released }),
  };
}

export function names({ rowId, released }: Trace, id: string): boolean {
  return rowId === id || released?.pinIds.includes(id) === true;
}

export function tracesOfRow(
  past: Past,
  table: string,
  id: string,
): ReturnType<Past> {
  return past(id).filter((one) => one.table === table && one.rowId === id);
}
