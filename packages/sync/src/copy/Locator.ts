import type { RowSet } from "./RowSet";
import type { Shard } from "./Shard";

/** The place of the shard that tells where a table's other rows are. */
export const LOCATOR = "#";

/** One row for each place, with a hash of each id and lookup key held there. */
type Listing = { id: string; hashes: string };

/** FNV-1a. Two keys with one hash only cost the reading of another shard. */
function hashOf(key: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 2).toString(32);
}

/** Finds the shards that may hold an id or a lookup key, without reading them. */
export class Locator {
  private readonly places = new Map<string, readonly string[]>();

  constructor(
    private readonly shard: Shard,
    private readonly listings: RowSet,
    exists: (place: string) => boolean,
  ) {
    for (const { id, hashes } of listings.all() as Listing[]) {
      const here = [id];
      if (!exists(id)) shard.remove(id);
      else hashes.split(" ").forEach((hash) => this.add(hash, here));
    }
  }

  placesOf(key: string): readonly string[] {
    return this.places.get(hashOf(key)) ?? [];
  }

  note(place: string, key: string): void {
    const hash = hashOf(key);
    if (this.places.get(hash)?.includes(place)) return;
    this.add(hash, [place]);
    const listed = this.listings.get(place) as Listing | undefined;
    const hashes = listed ? `${listed.hashes} ${hash}` : hash;
    const row: Listing = { id: place, hashes };
    this.shard.put({ row, revision: 0, tokens: [] });
  }

  private add(hash: string, places: readonly string[]): void {
    this.places.set(hash, this.places.get(hash)?.concat(places) ?? places);
  }
}
