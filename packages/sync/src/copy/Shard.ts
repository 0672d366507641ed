import { chunk, sumBy } from "es-toolkit";
import type { Row } from "../contract";
import { RowSet } from "./RowSet";

/** In characters: far below what Android can read back, and cheap to rewrite. */
const MAX_PAGE = 128_000;

/** A row, with those of its tokens under which the server delivered it. */
export type Held = { row: Row; revision: number; tokens: readonly string[] };

export type PageRef = { name: number; size: number };
type Page = PageRef & { held: Map<string, Held>; isDirty: boolean };

function pageOf(ref: PageRef, rows: readonly Held[]): Page {
  const held = new Map<string, Held>();
  rows.forEach((one) => held.set(one.row.id, one));
  return { name: ref.name, size: ref.size, held, isDirty: false };
}

/**
 * The rows of one table in one place. They are read together, and stored in
 * pages, so that a changed row rewrites only its neighbours.
 */
export class Shard {
  /** Null while the rows are in storage only. */
  rows: RowSet | null = null;
  /** It has given up its storage, and lasts until the app closes. */
  isInMemoryOnly = false;
  private pages: Page[];

  constructor(
    readonly table: string,
    readonly place: string,
    /** Pulling these again brings back every row of the shard. */
    readonly tokens: Set<string>,
    public usedAt: number,
    refs: readonly PageRef[],
  ) {
    this.pages = refs.map((ref) => pageOf(ref, []));
  }

  get refs(): PageRef[] {
    return this.isInMemoryOnly ? [] : this.pages.filter(({ size }) => size > 0);
  }

  get size(): number {
    return sumBy(this.refs, ({ size }) => size);
  }

  /** Takes the stored text of each page. It throws where one is damaged. */
  load(
    texts: readonly (string | null | undefined)[],
    keysOf: (row: Row) => readonly string[],
  ): void {
    const rows = new RowSet(keysOf);
    this.pages = this.pages.map((ref, index) => {
      const text = texts[index];
      if (text?.length !== ref.size) throw new Error("A page is damaged");
      const held = JSON.parse(text) as Held[];
      held.forEach(({ row }) => rows.put(row));
      return pageOf(ref, held);
    });
    this.rows = rows;
  }

  /** Frees its memory, if storage has all of it. */
  unload(): void {
    if (this.isInMemoryOnly || this.pages.some((page) => page.isDirty)) return;
    this.pages = this.pages.map((ref) => pageOf(ref, []));
    this.rows = null;
  }

  held(id: string): Held | undefined {
    return this.pageWith(id)?.held.get(id);
  }

  put(held: Held): void {
    let page = this.pageWith(held.row.id) ?? this.pages.at(-1);
    if (!page) this.pages.push((page = pageOf({ name: 0, size: 0 }, [])));
    page.held.set(held.row.id, held);
    page.isDirty = true;
    this.rows?.put(held.row);
    held.tokens.forEach((token) => this.tokens.add(token));
  }

  remove(id: string): void {
    const page = this.pageWith(id);
    if (!page) return;
    page.held.delete(id);
    page.isDirty = true;
    this.rows?.remove(id);
  }

  /** Turns each changed page into new ones, whose texts `file` names. */
  seal(file: (text: string) => number): void {
    const cut = (rows: Held[]): Page[] => {
      if (rows.length === 0) return [];
      const text = JSON.stringify(rows);
      if (text.length <= MAX_PAGE || rows.length === 1) {
        return [pageOf({ name: file(text), size: text.length }, rows)];
      }
      const parts = Math.ceil(text.length / (MAX_PAGE * 0.75));
      return chunk(rows, Math.ceil(rows.length / parts)).flatMap(cut);
    };
    this.pages = this.pages.flatMap((page) =>
      page.isDirty ? cut([...page.held.values()]) : page,
    );
  }

  private pageWith(id: string): Page | undefined {
    return this.rows?.get(id) && this.pages.find(({ held }) => held.has(id));
  }
}
