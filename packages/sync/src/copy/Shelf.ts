import { attempt, sortBy } from "es-toolkit";
import type { Clock, KeyValueStore, Model, Row } from "../contract";
import type { Keys } from "../Keys";
import { Turns } from "../Turns";
import { enoughFor, inOrderOfLeaving, sizeOf } from "./Eviction";
import { LOCATOR } from "./Locator";
import type { Manifest } from "./Manifest";
import { NOT_LOADED } from "./NotLoaded";
import { Pages } from "./Pages";
import type { RowSet } from "./RowSet";
import { Shard } from "./Shard";

/** How much is freed at a time when storage is full, in characters. */
const ROOM_STEP = 256_000;

export type ShelfSetup = {
  store: KeyValueStore;
  keys: Keys;
  clock: Clock;
  model: Pick<Model<unknown>, "format" | "tables">;
  limits: { stored: number; inMemory: number };
  isFollowed(table: string, token: string): boolean;
  /** Rows of this table have gone, and their cursors with them. */
  onLoss(table: string): void;
};

/** Moves shards between memory and storage, and keeps both within bounds. */
export class Shelf {
  private readonly pages: Pages;
  private readonly turns = new Turns();
  private readonly wanted = new Set<Shard>();
  private readonly loading = new Map<Shard, Promise<void>>();

  constructor(
    private readonly setup: ShelfSetup,
    private readonly manifest: Manifest,
    allKeys: readonly string[],
  ) {
    const { store, keys } = setup;
    this.pages = new Pages(store, keys.pages, allKeys, this.listedPages());
  }

  /** Throws where the shard is not in memory: call it within `resolve`. */
  rowsOf(shard: Shard): RowSet {
    shard.usedAt = this.setup.clock.now();
    if (shard.rows) return shard.rows;
    this.wanted.add(shard);
    throw NOT_LOADED;
  }

  shardAt(table: string, place: string): Shard {
    const shards = this.manifest.shardsOf(table);
    let shard = shards.get(place);
    if (!shard) {
      shards.set(place, (shard = new Shard(table, place, new Set(), 0, [])));
      shard.load([], this.keysIn(shard));
    }
    return shard;
  }

  /** Runs `read` now, unless it asks for a shard that is not in memory. */
  attempt<T>(read: () => T): { value: T } | null {
    this.wanted.clear();
    try {
      return { value: read() };
    } catch (error) {
      if (this.wanted.size === 0) throw error;
      return null;
    }
  }

  /** Runs `read` until it has had every shard that it asks for. */
  async resolve<T>(read: () => T): Promise<T> {
    for (;;) {
      const result = this.attempt(read);
      if (result) return result.value;
      await Promise.all([...this.wanted].map((shard) => this.load(shard)));
    }
  }

  /** Stores the copy as it stands, or as much of it as fits. It never fails. */
  commit(): Promise<void> {
    return this.turns.take(async () => {
      for (;;) {
        try {
          return await this.write();
        } catch {
          if (!(await this.giveWay())) return;
        }
      }
    });
  }

  /** Frees some storage for the queue. False once there is none to free. */
  makeRoom(): Promise<boolean> {
    return this.turns.take(() => this.giveWay());
  }

  /** Drops shards that are not being followed, down to this many characters. */
  trimTo(size: number): void {
    const excess = sizeOf(this.manifest.allShards()) - size;
    if (excess <= 0) return;
    const idle = this.leavers().filter((shard) => !this.isFollowed(shard));
    enoughFor(excess, idle).forEach((shard) => this.lose(shard));
  }

  private async write(): Promise<void> {
    const { store, keys, model, limits } = this.setup;
    for (const shard of this.manifest.allShards()) {
      if (!shard.isInMemoryOnly) shard.seal((text) => this.pages.file(text));
    }
    this.trimTo(limits.stored);
    const listed = this.listedPages();
    const text = this.manifest.toText(model.format);
    await this.pages.write(listed);
    await store.setItem(keys.manifest, text);
    await this.pages.keepOnly(listed);

    const loaded = this.manifest.allShards().filter(({ rows }) => rows);
    const excess = sizeOf(loaded) - limits.inMemory;
    if (excess <= 0) return;
    enoughFor(excess, sortBy(loaded, ["usedAt"])).forEach((s) => s.unload());
  }

  private async giveWay(): Promise<boolean> {
    const leaving = enoughFor(ROOM_STEP, this.leavers());
    for (const shard of leaving) {
      // What is on the screen stays there, and so does any form that it holds.
      if (shard.rows) shard.isInMemoryOnly = true;
      else this.lose(shard);
    }
    await this.pages.keepOnly(this.listedPages());
    return leaving.length > 0;
  }

  private load(shard: Shard): Promise<void> {
    const started = this.loading.get(shard);
    if (started) return started;
    const names = shard.refs.map(({ name }) => name);
    const reading = this.pages.read(names).then((texts) => {
      this.loading.delete(shard);
      const [damage] = attempt(() => shard.load(texts, this.keysIn(shard)));
      if (damage) this.lose(shard);
    });
    this.loading.set(shard, reading);
    return reading;
  }

  private lose(shard: Shard): void {
    const shards = this.manifest.shardsOf(shard.table);
    if (shards.get(shard.place) !== shard) return;
    const lost = shard.place === LOCATOR ? [...shards.values()] : [shard];
    lost.forEach((one) => this.manifest.forget(one));
    this.setup.onLoss(shard.table);
  }

  private leavers(): Shard[] {
    return inOrderOfLeaving(
      this.manifest.allShards(),
      this.setup.model.tables,
      (shard) => this.isFollowed(shard),
    );
  }

  private isFollowed({ table, tokens }: Shard): boolean {
    return [...tokens].some((token) => this.setup.isFollowed(table, token));
  }

  private listedPages(): Set<number> {
    const refs = this.manifest.allShards().flatMap((shard) => shard.refs);
    return new Set(refs.map(({ name }) => name));
  }

  private keysIn({ table, place }: Shard): (row: Row) => readonly string[] {
    const model = place === LOCATOR ? null : this.setup.model.tables[table];
    return (row) => model?.keysOf(row) ?? [];
  }
}
