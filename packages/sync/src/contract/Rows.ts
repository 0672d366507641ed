export type Row = { id: string };
export type RowTypes = Record<string, Row>;

/** What the server stores beside the fields of each synced row. */
export type SyncFields = {
  format: number;
  scopes: string[];
  /** Rises with each write, and across a deletion and re-creation. */
  revision: number;
};

/** Says that, at this revision, a row stopped carrying these scopes. */
export type Tombstone = SyncFields & { table: string; rowId: string };

/**
 * The rows that a change can read. A view may throw where a row is not loaded
 * yet; its maker then loads it and runs the change again.
 */
export type RowView<Rows extends RowTypes = RowTypes> = {
  get<T extends keyof Rows & string>(table: T, id: string): Rows[T] | undefined;
  /** The rows that have `key` among their table's lookup keys. */
  find<T extends keyof Rows & string>(
    table: T,
    key: string,
  ): readonly Rows[T][];
};

/** One row before and after a write. `null` is a row that does not exist. */
export type RowEdit<Rows extends RowTypes = RowTypes> = {
  [T in keyof Rows & string]: {
    table: T;
    id: string;
    before: Rows[T] | null;
    after: Rows[T] | null;
  };
}[keyof Rows & string];

/**
 * Like `items.map(read)`, but asks a view for every item before letting its
 * first throw through, so that the rows load in one round and not one each.
 */
export function readAll<Item, Result>(
  items: readonly Item[],
  read: (item: Item) => Result,
): Result[] {
  const results: Result[] = [];
  const thrown: unknown[] = [];
  for (const item of items) {
    try {
      results.push(read(item));
    } catch (error) {
      thrown.push(error);
    }
  }
  if (thrown.length > 0) throw thrown[0];
  return results;
}

/** Whether two lists hold the very same things in the same order. */
export function isSameList<T>(a: readonly T[], b: readonly T[]): boolean {
  if (a === b) return true;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}
