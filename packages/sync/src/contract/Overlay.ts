import { readAll } from "./Rows";
import type { Row, RowEdit, RowTypes, RowView } from "./Rows";

export type LookupKeys<Rows extends RowTypes = RowTypes> = (
  table: keyof Rows & string,
  row: Row,
) => readonly string[];

/** A view of other rows with writes laid on top. */
export class Overlay<Rows extends RowTypes> implements RowView<Rows> {
  private readonly written = new Map<string, Map<string, Row | null>>();

  constructor(
    private readonly base: RowView<Rows>,
    private readonly lookupKeys: LookupKeys<Rows>,
  ) {}

  put(table: keyof Rows & string, id: string, row: Row | null): void {
    const rows = this.written.get(table) ?? new Map<string, Row | null>();
    this.written.set(table, rows.set(id, row));
  }

  get<T extends keyof Rows & string>(
    table: T,
    id: string,
  ): Rows[T] | undefined {
    const row = this.written.get(table)?.get(id) as Rows[T] | null | undefined;
    return row === undefined ? this.base.get(table, id) : (row ?? undefined);
  }

  find<T extends keyof Rows & string>(
    table: T,
    key: string,
  ): readonly Rows[T][] {
    const found = this.base.find(table, key);
    const written = this.written.get(table);
    if (!written) return found;
    const rows = found.filter((row) => !written.has(row.id));
    written.forEach((row) => {
      if (row && this.lookupKeys(table, row).includes(key)) {
        rows.push(row as Rows[T]);
      }
    });
    return rows;
  }

  /** Each written row once, beside the row that lies under it. */
  edits(): RowEdit<Rows>[] {
    const written = [...this.written].flatMap(([table, rows]) =>
      [...rows].map(([id, after]) => ({ table, id, after })),
    );
    return readAll(written, ({ table, id, after }) => {
      const before = this.base.get(table, id) ?? null;
      return { table, id, before, after } as RowEdit<Rows>;
    }).filter(({ before, after }) => before !== after);
  }
}
