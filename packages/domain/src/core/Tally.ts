import type { Rows, TableName } from "../registry";

/** What one row adds to one document of totals. */
export type Count = {
  collection: string;
  id: string;
  /** Fields to query the document by. They must follow from its id alone. */
  labels: Record<string, string | string[]>;
  /** Whole numbers, summed into the document's `counts` map. */
  counts: Record<string, number>;
};

/**
 * Totals as a function of single rows. A write adds the row's counts after it
 * and takes away those before it, so undo and deletion need no code of their own.
 */
export type Tally = {
  [T in TableName]?: (row: Rows[T], timeZone: string) => Count[];
};
