import { compact } from "es-toolkit";
import { readAll } from "../contract";
import type { Row, RowTypes, RowView, TableModel } from "../contract";
import { LOCATOR, Locator } from "./Locator";
import type { Manifest } from "./Manifest";
import type { RowSet } from "./RowSet";
import type { Held, Shard } from "./Shard";
import type { Shelf } from "./Shelf";

/** The place of the one shard of a table that is not split by place. */
const WHOLE = "";

/** The rows on a device. */
export type DeviceView<Rows extends RowTypes = RowTypes> = RowView<Rows> & {
  /** The rows in these places, of a table that is split by place. */
  at<T extends keyof Rows & string>(
    table: T,
    places: readonly string[],
  ): readonly Rows[T][];
  all<T extends keyof Rows & string>(table: T): readonly Rows[T][];
};

/** The server's rows as last heard. Use it within the shelf's `resolve`. */
export class Copy implements DeviceView {
  private readonly locators = new WeakMap<RowSet, Locator>();

  constructor(
    private readonly tables: Record<string, TableModel>,
    private readonly manifest: Manifest,
    private readonly shelf: Shelf,
  ) {}

  get(table: string, id: string): Row | undefined {
    return this.shardWith(table, id)?.rows?.get(id);
  }

  find(table: string, key: string): Row[] {
    return this.gather(this.candidates(table, key), (rows) => rows.find(key));
  }

  at(table: string, places: readonly string[]): Row[] {
    const shards = this.shardsAt(table, [...new Set(places)]);
    return this.gather(shards, (rows) => rows.all());
  }

  all(table: string): Row[] {
    const places = [...this.manifest.shardsOf(table).keys()];
    return this.at(
      table,
      places.filter((place) => place !== LOCATOR),
    );
  }

  held(table: string, id: string): Held | undefined {
    return this.shardWith(table, id)?.held(id);
  }

  /** It asks for all that it needs before it alters anything. */
  put(table: string, held: Held): void {
    const { row } = held;
    const model = this.tables[table];
    const place = model?.placeOf?.(row) ?? WHOLE;
    const former = this.shardWith(table, row.id);
    const shard = this.shelf.shardAt(table, place);
    this.shelf.rowsOf(shard);

    if (former && former !== shard) this.remove(table, row.id);
    shard.put(held);
    if (!model?.placeOf) return;
    const locator = this.locatorOf(table);
    locator.note(place, row.id);
    model.keysOf(row).forEach((key) => locator.note(place, key));
  }

  remove(table: string, id: string): void {
    const shard = this.shardWith(table, id);
    shard?.remove(id);
    if (shard?.rows?.size !== 0) return;
    this.manifest.shardsOf(table).delete(shard.place);
  }

  private shardWith(table: string, id: string): Shard | undefined {
    return this.candidates(table, id).find((shard) =>
      this.shelf.rowsOf(shard).get(id),
    );
  }

  private gather(shards: Shard[], pick: (rows: RowSet) => Row[]): Row[] {
    const sets = readAll(shards, (shard) => this.shelf.rowsOf(shard));
    return ([] as Row[]).concat(...sets.map(pick));
  }

  private candidates(table: string, key: string): Shard[] {
    const isSplit = this.tables[table]?.placeOf;
    const places = isSplit ? this.locatorOf(table).placesOf(key) : [WHOLE];
    return this.shardsAt(table, places);
  }

  private shardsAt(table: string, places: readonly string[]): Shard[] {
    const shards = this.manifest.shardsOf(table);
    return compact(places.map((place) => shards.get(place)));
  }

  private locatorOf(table: string): Locator {
    const shard = this.shelf.shardAt(table, LOCATOR);
    const listings = this.shelf.rowsOf(shard);
    let locator = this.locators.get(listings);
    if (!locator) {
      const shards = this.manifest.shardsOf(table);
      locator = new Locator(shard, listings, (place) => shards.has(place));
      this.locators.set(listings, locator);
    }
    return locator;
  }
}
