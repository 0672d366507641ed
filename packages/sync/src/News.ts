import { readAll } from "./contract";
import type { Row, RowView } from "./contract";

/** Changed rows by id, null for one that has gone. No map means: read again. */
export type RowChanges<R = Row> = ReadonlyMap<string, R | null> | null;
type Subscriber = (changed: RowChanges) => void;

/** Gathers which rows have changed, and then tells each table's subscribers. */
export class News {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private changed = new Map<string, Set<string> | null>();

  subscribe(table: string, subscriber: Subscriber): () => void {
    const subscribers = this.subscribers.get(table) ?? new Set();
    this.subscribers.set(table, subscribers.add(subscriber));
    return () => void subscribers.delete(subscriber);
  }

  rowChanged(table: string, id: string): void {
    if (!this.changed.has(table)) this.changed.set(table, new Set());
    this.changed.get(table)?.add(id);
  }

  tableChanged(table: string): void {
    this.changed.set(table, null);
  }

  /** Reads the changed rows, and returns the way to tell of them. */
  gather(view: RowView): () => void {
    const tables = readAll([...this.changed], ([table, ids]) => {
      const read = (id: string): [string, Row | null] => [
        id,
        view.get(table, id) ?? null,
      ];
      const isHeard = ids && this.subscribers.get(table)?.size;
      return { table, rows: isHeard ? new Map(readAll([...ids], read)) : null };
    });
    this.changed = new Map();
    return () => {
      for (const { table, rows } of tables) {
        tellEach(this.subscribers.get(table) ?? [], rows);
      }
    };
  }
}

/** A subscriber's fault is reported by itself, and never fails a save. */
export function tellEach<T>(
  subscribers: Iterable<(news: T) => void>,
  news: T,
): void {
  for (const tell of [...subscribers]) {
    try {
      tell(news);
    } catch (error) {
      void Promise.reject(error);
    }
  }
}
