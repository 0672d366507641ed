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
    return this.over(table, this.base.find(table, key), (row) =>
      this.lookupKeys(table, row).includes(key),
    );
  }

  /** Rows found underneath, as the writes leave them and add to them. */
  over<T extends keyof Rows & string>(
    table: T,
    found: readonly Rows[T][],
    belongs: (row: Row) => boolean,
  ): readonly Rows[T][] {
    const written = this.written.get(table);
    if (!written) return found;
    const rows = found.filter((row) => !written.has(row.id));
    written.forEach((row) => {
      if (row && belongs(row)) rows.push(row as Rows[T]);
    });
    return rows;
  }

  /** Reports each row that the two overlays do not write alike. */
  differences(
    other: Overlay<Rows>,
    report: (table: string, id: string) => void,
  ): void {
    const compare = (one: Overlay<Rows>, another: Overlay<Rows>): void =>
      one.written.forEach((rows, table) => {
        const others = another.written.get(table);
        rows.forEach((row, id) => others?.get(id) === row || report(table, id));
      });
    compare(this, other);
    compare(other, this);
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
