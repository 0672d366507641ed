import { noop } from "es-toolkit";
import type { KeyValueStore } from "../contract";

/**
 * The stored pages of a copy. None is ever written over: new content gets a new
 * name, so whatever a crash cuts short, the last manifest's pages are whole.
 */
export class Pages {
  private readonly stored: Set<number>;
  private readonly unwritten = new Map<number, string>();
  private lastName = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    allKeys: readonly string[],
    listed: ReadonlySet<number>,
  ) {
    const keys = allKeys.filter((key) => key.startsWith(prefix));
    this.stored = new Set(keys.map((key) => Number(key.slice(prefix.length))));
    for (const name of [...this.stored, ...listed]) {
      if (name > this.lastName) this.lastName = name;
    }
  }

  /** Names a text, which the next `write` stores. */
  file(text: string): number {
    this.unwritten.set(++this.lastName, text);
    return this.lastName;
  }

  /** A page that cannot be read has no text. */
  async read(names: readonly number[]): Promise<(string | null | undefined)[]> {
    const keys = names.map((name) => this.prefix + name);
    const texts = new Map(await this.store.multiGet(keys).catch(() => []));
    return keys.map((key) => texts.get(key));
  }

  async write(listed: ReadonlySet<number>): Promise<void> {
    for (const [name, text] of this.unwritten) {
      if (listed.has(name)) {
        this.stored.add(name);
        await this.store.setItem(this.prefix + name, text);
      }
      this.unwritten.delete(name);
    }
  }

  /** Removes the other pages. Any that it cannot are tried again next time. */
  async keepOnly(listed: ReadonlySet<number>): Promise<void> {
    const unused = [...this.stored].filter((name) => !listed.has(name));
    if (unused.length === 0) return;
    await this.store
      .multiRemove(unused.map((name) => this.prefix + name))
      .then(() => unused.forEach((name) => this.stored.delete(name)), noop);
  }
}
