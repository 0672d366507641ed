import { noop } from "es-toolkit";
import type { KeyValueStore } from "../contract";
import { readChange } from "./PendingChange";
import type { PendingChange } from "./PendingChange";

/** iOS gives a longer value a file of its own, and rewrites all shorter ones. */
const OWN_FILE_LENGTH = 1025;
const ORDER_DIGITS = 10;

/** A device's changes in the order made, each under a key of its own. */
export class Queue {
  private readonly entries = new Map<
    string,
    { key: string; change: PendingChange }
  >();
  private listed: PendingChange[] | null = null;
  private lastOrder = 0;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  static async open(
    store: KeyValueStore,
    prefix: string,
    allKeys: readonly string[],
  ): Promise<Queue> {
    const queue = new Queue(store, prefix);
    const keys = allKeys.filter((key) => key.startsWith(prefix)).sort();
    const texts = new Map(keys.length > 0 ? await store.multiGet(keys) : []);
    for (const key of keys) {
      const text = texts.get(key);
      queue.lastOrder = parseInt(key.slice(prefix.length), 10);
      // iOS still lists a key whose removal was cut short.
      if (typeof text !== "string") continue;
      const change = readChange(key, text);
      queue.entries.set(change.id, { key, change });
    }
    return queue;
  }

  /** The same list until something in it changes. */
  get changes(): readonly PendingChange[] {
    this.listed ??= Array.from(this.entries.values(), ({ change }) => change);
    return this.listed;
  }

  /** The change joins the queue only once storage has it. */
  async add(change: PendingChange): Promise<void> {
    const order = String(this.lastOrder + 1).padStart(ORDER_DIGITS, "0");
    const key = `${this.prefix}${order}_${change.id}`;
    try {
      await this.write(key, change);
    } catch (error) {
      await this.store.removeItem(key).catch(noop);
      throw error;
    }
    this.lastOrder++;
    this.entries.set(change.id, { key, change });
    this.listed &&= this.listed.concat(change);
  }

  /** Should storage miss this, the change is only sent once more. */
  async amend(
    id: string,
    fields: Partial<Pick<PendingChange, "attempts" | "reason" | "receipt">>,
  ): Promise<void> {
    const entry = this.entries.get(id);
    if (!entry) return;
    entry.change = { ...entry.change, ...fields };
    this.listed = null;
    await this.write(entry.key, entry.change).catch(noop);
  }

  async remove(ids: readonly string[]): Promise<void> {
    const keys = ids.flatMap((id) => this.entries.get(id)?.key ?? []);
    if (keys.length === 0) return;
    ids.forEach((id) => this.entries.delete(id));
    this.listed = null;
    await this.store.multiRemove(keys).catch(noop);
  }

  private write(key: string, change: PendingChange): Promise<void> {
    const text = JSON.stringify(change).padEnd(OWN_FILE_LENGTH);
    return this.store.setItem(key, text);
  }
}
