import type { KeyValueStore } from "@hailstep/sync";

const ANDROID_CAPACITY = 6 * 2 ** 20;
const ANDROID_MOST_READ = 2 * 2 ** 20;

/** Runs one step of storage in its turn, or never if the app has died. */
export type RunStep = <T>(step: () => T, isWrite: boolean) => Promise<T>;

/** A phone's storage, with the limits that AsyncStorage has on Android. */
export class Disk {
  capacity = ANDROID_CAPACITY;
  used = 0;
  readonly values = new Map<string, string>();

  read(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_MOST_READ) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  write(key: string, value: string): void {
    const growth = Buffer.byteLength(value) - this.sizeOf(key);
    if (growth > 0 && this.used + growth > this.capacity) {
      throw new Error("database or disk is full");
    }
    this.used += growth;
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.used -= this.sizeOf(key);
    this.values.delete(key);
  }

  /** As on iOS, a removal of several keys can be cut short, in any order. */
  store(run: RunStep): KeyValueStore {
    return {
      getItem: (key) => run(() => this.read(key), false),
      multiGet: (keys) =>
        run(() => keys.map((key) => [key, this.read(key)] as const), false),
      getAllKeys: () => run(() => [...this.values.keys()].reverse(), false),
      setItem: (key, value) => run(() => this.write(key, value), true),
      removeItem: (key) => run(() => this.remove(key), true),
      multiRemove: async (keys) => {
        const backwards = [...keys].reverse();
        await Promise.all(
          backwards.map((k) => run(() => this.remove(k), true)),
        );
      },
    };
  }

  private sizeOf(key: string): number {
    return Buffer.byteLength(this.values.get(key) ?? "");
  }
}
