import {
  FORMAT,
  anyTable,
  lookupKeys,
  names,
  settle,
  traceOf,
} from "@hailstep/domain";
import type {
  Edit,
  Past,
  TableName,
  Trace,
  View,
  Write,
} from "@hailstep/domain";
import { TOMBSTONES_BY_TABLE, TOMBSTONES_BY_TOKEN } from "@hailstep/sync";
import type { Doc, PageQuery, Row } from "@hailstep/sync";

type Stored = { row: Row; doc: Doc };

const compare = (a: Doc, b: Doc): number =>
  a.syncedAt - b.syncedAt || a.revision - b.revision;

/** A simple model of Firestore: documents with scopes, times and tombstones. */
export class Database {
  readonly view = {
    get: (table: string, id: string) => this.tableOf(table).get(id)?.row,
    find: (table: TableName, key: string) =>
      this.rows(table).filter((row) => lookupKeys(table, row).includes(key)),
  } as View;
  readonly past: Past = (id) => this.traces.filter((one) => names(one, id));
  /** Called after each commit. */
  readonly watchers = new Set<() => void>();
  private readonly tables = new Map<string, Map<string, Stored>>();
  private readonly traces: (Trace & { at: number })[] = [];
  private revision = 0;

  /** `stamp` gives a commit its time, which may lie before earlier commits'. */
  constructor(private readonly stamp: () => number) {}

  rows<R extends Row = Row>(table: string): R[] {
    return Array.from(this.tableOf(table).values(), ({ row }) => row as R);
  }

  /** Stores a document as it is, whatever its table. */
  put(table: string, row: Row, scopes: string[], at = this.stamp()): void {
    const revision = ++this.revision;
    const doc = { ...row, format: FORMAT, scopes, revision, syncedAt: at };
    this.tableOf(table).set(row.id, { row, doc });
  }

  write(writes: readonly Write[]): void {
    this.commit(settle(writes, this.view));
  }

  commit(edits: readonly Edit[], fleeting: readonly Trace[] = []): void {
    const at = this.stamp();
    fleeting.forEach((trace) => this.bury(trace, at));
    for (const edit of edits) {
      const { table, id, after } = edit;
      const scopes = after ? anyTable(table).scopes(after) : [];
      const trace = traceOf(edit);
      if (trace) {
        this.bury(trace, at);
        // A tombstone has the revision of the write that left it.
        if (after) this.revision--;
      }
      if (after) this.put(table, after, scopes, at);
      else this.tableOf(table).delete(id);
    }
    this.watchers.forEach((tell) => tell());
  }

  /** Puts earlier rows back, and tells no device of the rest. */
  replace(table: TableName, rows: readonly Row[]): void {
    for (const before of this.rows(table)) {
      const after = rows.find(({ id }) => id === before.id) ?? null;
      const [trace, at] = [traceOf({ table, before, after }), this.stamp()];
      if (trace) this.traces.push({ ...trace, at });
    }
    this.tableOf(table).clear();
    rows.forEach((row) => this.put(table, row, anyTable(table).scopes(row)));
  }

  page({ source, tokens, since, after, limit }: PageQuery): Doc[] {
    const isByTable = source === TOMBSTONES_BY_TABLE;
    const isTombstones = isByTable || source === TOMBSTONES_BY_TOKEN;
    const docs: Doc[] = [];
    for (const { doc } of this.tableOf(
      isTombstones ? "tombstones" : source,
    ).values()) {
      const keys = isByTable ? [String(doc.table)] : doc.scopes;
      const isWanted =
        doc.syncedAt >= since &&
        keys.some((key) => tokens.includes(key)) &&
        (!after || compare(doc, after as Doc) > 0);
      if (isWanted) docs.push(doc);
    }
    return docs.sort(compare).slice(0, limit);
  }

  private bury(trace: Trace, at: number): void {
    const { table, rowId, scopes } = trace;
    const tombstone = { id: String(this.revision), table, rowId };
    this.traces.push({ ...trace, at });
    this.put("tombstones", tombstone, scopes, at);
  }

  private tableOf(name: string): Map<string, Stored> {
    let table = this.tables.get(name);
    if (!table) this.tables.set(name, (table = new Map()));
    return table;
  }
}
