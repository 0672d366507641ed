import type { Row } from "../contract";

/** Rows by id and, from the first `find` on, by lookup key. */
export class RowSet {
  private readonly byId = new Map<string, Row>();
  private byKey: Map<string, Set<Row>> | null = null;

  constructor(private readonly keysOf: (row: Row) => readonly string[]) {}

  get size(): number {
    return this.byId.size;
  }

  get(id: string): Row | undefined {
    return this.byId.get(id);
  }

  all(): Row[] {
    return [...this.byId.values()];
  }

  find(key: string): Row[] {
    if (!this.byKey) {
      this.byKey = new Map();
      this.byId.forEach((row) => this.index(row));
    }
    return [...(this.byKey.get(key) ?? [])];
  }

  put(row: Row): void {
    this.unindex(row.id);
    this.byId.set(row.id, row);
    this.index(row);
  }

  remove(id: string): void {
    this.unindex(id);
    this.byId.delete(id);
  }

  private index(row: Row): void {
    if (!this.byKey) return;
    for (const key of this.keysOf(row)) {
      this.byKey.set(key, (this.byKey.get(key) ?? new Set<Row>()).add(row));
    }
  }

  private unindex(id: string): void {
    const row = this.byKey && this.byId.get(id);
    if (!row) return;
    for (const key of this.keysOf(row)) this.byKey?.get(key)?.delete(row);
  }
}
