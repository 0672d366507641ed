import { attemptAsync, partition } from "es-toolkit";
import type { KeyValueStore } from "../contract";
import { Shard } from "./Shard";

/** What a device remembers beside its rows. */
type Facts<Standing> = {
  standing: Standing | null;
  /** The latest reading of the server's clock. */
  serverTime: number;
  /** The copy holds the effect of each own change that landed by then. */
  settledAt: number;
  /** When the copy was last known to be current, by the device's clock. */
  syncedAt: number | null;
};

type Stored<Standing> = {
  format: number;
  facts: Facts<Standing>;
  cursors: [source: string, cursors: [token: string, time: number][]][];
  shards: [
    table: string,
    place: string,
    tokens: string[],
    usedAt: number,
    pages: [name: number, size: number][],
  ][];
};

function inner<V>(
  outer: Map<string, Map<string, V>>,
  key: string,
): Map<string, V> {
  let found = outer.get(key);
  if (!found) outer.set(key, (found = new Map()));
  return found;
}

/**
 * The list of a copy's shards, with the cursors that they are current to. It is
 * one stored value, so rows and cursors change together or not at all.
 */
export class Manifest<Standing = unknown> {
  facts: Facts<Standing> = {
    standing: null,
    serverTime: 0,
    settledAt: 0,
    syncedAt: null,
  };
  private readonly shards = new Map<string, Map<string, Shard>>();
  private readonly cursors = new Map<string, Map<string, number>>();

  /** A manifest that is damaged, or in another format, is an empty copy. */
  static async read<S>(
    store: KeyValueStore,
    key: string,
    format: number,
  ): Promise<Manifest<S>> {
    const [, read] = await attemptAsync(async () => {
      const stored = JSON.parse((await store.getItem(key)) ?? "") as Stored<S>;
      return stored.format === format ? new Manifest<S>().fill(stored) : null;
    });
    return read ?? new Manifest();
  }

  get sources(): string[] {
    return [...this.cursors.keys()];
  }

  /** By token: the server's time up to which its documents are held. */
  cursorsOf(source: string): Map<string, number> {
    return inner(this.cursors, source);
  }

  shardsOf(table: string): Map<string, Shard> {
    return inner(this.shards, table);
  }

  allShards(): Shard[] {
    const all: Shard[] = [];
    this.shards.forEach((places) => places.forEach((one) => all.push(one)));
    return all;
  }

  /** Drops a shard. Its tokens start over when they are next followed. */
  forget({ table, place, tokens }: Shard): void {
    this.shardsOf(table).delete(place);
    tokens.forEach((token) => this.cursorsOf(table).delete(token));
  }

  toText(format: number): string {
    const [unstored, stored] = partition(
      this.allShards(),
      (s) => s.isInMemoryOnly,
    );
    const storedCursors = (source: string): [string, number][] =>
      [...this.cursorsOf(source)].filter(
        ([token]) =>
          !unstored.some((s) => s.table === source && s.tokens.has(token)),
      );
    return JSON.stringify({
      format,
      facts: this.facts,
      cursors: this.sources.map((source) => [source, storedCursors(source)]),
      shards: stored.map(({ table, place, tokens, usedAt, refs }) => [
        table,
        place,
        [...tokens],
        usedAt,
        refs.map(({ name, size }) => [name, size]),
      ]),
    } satisfies Stored<Standing>);
  }

  private fill({ facts, cursors, shards }: Stored<Standing>): this {
    Object.assign(this.facts, facts);
    for (const [source, times] of cursors) {
      this.cursors.set(source, new Map(times));
    }
    for (const [table, place, tokens, usedAt, pages] of shards) {
      const refs = pages.map(([name, size]) => ({ name, size }));
      const shard = new Shard(table, place, new Set(tokens), usedAt, refs);
      this.shardsOf(table).set(place, shard);
    }
    return this;
  }
}
