import type { Rows, TableName } from "../registry";
import { NO_WRITES, refuse } from "./Change";
import type { Verdict } from "./Change";

/** What one member sees of a workspace's rows, and once saw. */
export type Sight = {
  /** The row, if they may read it. */
  get<T extends TableName>(table: T, id: string): Rows[T] | undefined;
  /**
   * How long ago they could last read a row, or had work at a pin: 0 while they
   * still can, and Infinity if they never could.
   */
  daysSince(table: TableName, id: string): number;
};

/** Whether a row that the member once had is deleted, or hidden from them now. */
export function hasLost(sight: Sight, table: TableName, id: string): boolean {
  return !sight.get(table, id) && sight.daysSince(table, id) < Infinity;
}

/**
 * A change to a row that was lost while it waited in a queue does nothing. Any
 * other id is refused, alike whether a row has it or not.
 */
export function outOfSight(
  sight: Sight,
  table: TableName,
  id: string,
): Verdict {
  return hasLost(sight, table, id) ? NO_WRITES : refuse("not_found");
}

export function onRow<T extends TableName>(
  sight: Sight,
  table: T,
  id: string,
  act: (row: Rows[T]) => Verdict,
): Verdict {
  const row = sight.get(table, id);
  return row ? act(row) : outOfSight(sight, table, id);
}

/** For a row that a change names together with its pin. */
export function onPinRow<
  T extends "visits" | "followUps" | "photos" | "evidenceCases",
>(
  sight: Sight,
  table: T,
  { id, pinId }: { id: string; pinId: string },
  act: (row: Rows[T]) => Verdict,
): Verdict {
  return onRow(sight, table, id, (row) =>
    row.pinId === pinId ? act(row) : refuse("not_found"),
  );
}
