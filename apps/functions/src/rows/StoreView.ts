import { anyTable, lookupKeys, sightOf } from "@hailstep/domain";
import type {
  Actor,
  AnyRow,
  Rows,
  Sight,
  TableName,
  View,
} from "@hailstep/domain";
import { chunk } from "es-toolkit";
import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { MAX_ALTERNATIVES } from "../core";
import { tableRef, workspaceRef } from "../core/Paths";
import { rowOf } from "./StoredRow";
import { StorePast } from "./StorePast";

/** Thrown by a view for a row that it has yet to load. */
export class NotLoaded extends Error {}

/**
 * A workspace's rows for pure code to read. It notes what is asked for and not
 * there yet, so that `resolve` can load all of that at once and ask again.
 */
export class StoreView implements View {
  readonly past: StorePast;
  private readonly snapshots = new Map<string, DocumentSnapshot>();
  private readonly rows = new Map<string, AnyRow | undefined>();
  private readonly found = new Map<string, AnyRow[]>();
  private readonly wantedRows = new Set<string>();
  private readonly wantedKeys = new Map<TableName, Set<string>>();
  private readonly notLoaded = new NotLoaded();

  constructor(
    private readonly db: Firestore,
    private readonly workspaceId: string,
  ) {
    this.past = new StorePast(db, workspaceId);
  }

  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    const path = `${table}/${id}`;
    if (this.rows.has(path)) return this.rows.get(path) as Rows[T] | undefined;
    this.wantedRows.add(path);
    throw this.notLoaded;
  }

  find<T extends TableName>(table: T, key: string): readonly Rows[T][] {
    const rows = this.found.get(`${table}/${key}`);
    if (rows) return rows as Rows[T][];
    const keys = this.wantedKeys.get(table) ?? new Set<string>();
    this.wantedKeys.set(table, keys.add(key));
    return [];
  }

  /** What a member sees of these rows. Use it within `resolve`. */
  seenBy(actor: Actor, now: Date): Sight {
    return sightOf({
      actor,
      view: this,
      past: this.past.read,
      now: now.getTime(),
    });
  }

  snapshotOf(table: TableName, id: string): DocumentSnapshot | undefined {
    return this.snapshots.get(`${table}/${id}`);
  }

  /** Takes in a document read elsewhere. The first reading of a row stands. */
  take<T extends TableName>(stored: DocumentSnapshot): Rows[T] | undefined {
    const path = `${stored.ref.parent.id}/${stored.id}`;
    if (!this.rows.has(path)) {
      this.snapshots.set(path, stored);
      this.rows.set(path, stored.exists ? rowOf(stored) : undefined);
    }
    return this.rows.get(path) as Rows[T] | undefined;
  }

  /** Runs pure code until it has had every row that it asks for. */
  async resolve<T>(read: () => T): Promise<T> {
    for (;;) {
      try {
        const result = read();
        const wants = [this.wantedRows, this.wantedKeys, this.past.wanted];
        if (wants.every(({ size }) => size === 0)) return result;
      } catch (error) {
        if (error !== this.notLoaded) throw error;
      }
      await this.loadWanted();
    }
  }

  private async loadWanted(): Promise<void> {
    const root = workspaceRef(this.db, this.workspaceId).path;
    const refs = [...this.wantedRows].map((p) => this.db.doc(`${root}/${p}`));
    const lookups = [...this.wantedKeys];
    this.wantedRows.clear();
    this.wantedKeys.clear();
    // Rows come before lookups: a pin's precondition then also vouches for
    // what was found on it.
    if (refs.length > 0) {
      (await this.db.getAll(...refs)).forEach((stored) => this.take(stored));
    }
    await Promise.all(
      lookups.flatMap(([table, keys]) =>
        chunk([...keys], MAX_ALTERNATIVES).map((some) =>
          this.lookUp(table, some),
        ),
      ),
    );
    // Read last, so that a row which was found missing has its tombstone.
    await this.past.loadWanted();
  }

  private async lookUp(table: TableName, keys: string[]): Promise<void> {
    const { lookup } = anyTable(table);
    if (!lookup) throw new Error(`The table ${table} has no lookup field`);
    const { docs } = await tableRef(this.db, this.workspaceId, table)
      .where(lookup.field, lookup.isList ? "array-contains-any" : "in", keys)
      .get();
    const rows = docs.flatMap((stored) => this.take(stored) ?? []);
    for (const key of keys) {
      const matches = rows.filter((r) => lookupKeys(table, r).includes(key));
      this.found.set(`${table}/${key}`, matches);
    }
  }
}
