import { FORMAT } from "@hailstep/domain";
import type { KeyValueStore } from "@hailstep/sync";
import { noop } from "es-toolkit";
import { createJSONStorage } from "zustand/middleware";
import type { PersistOptions } from "zustand/middleware";

type Persisted<State> = {
  persist: {
    setOptions(options: Partial<PersistOptions<State>>): void;
    hasHydrated(): boolean;
    rehydrate(): Promise<void> | void;
  };
};

/** Options for a store that is kept under this key once it has been opened. */
export function keptAs<State>(name: string): PersistOptions<State> {
  const storage = { getItem: () => null, setItem: noop, removeItem: noop };
  return { name, version: FORMAT, skipHydration: true, storage };
}

/** Reads a store back, once, from the storage that the entry point handed in. */
export async function openStored<State>(
  { persist }: Persisted<State>,
  store: KeyValueStore,
): Promise<void> {
  if (persist.hasHydrated()) return;
  // With storage full, a choice still holds for as long as the app is open.
  const setItem = (key: string, text: string): Promise<void> =>
    store.setItem(key, text).catch(noop);
  persist.setOptions({
    storage: createJSONStorage(() => ({ ...store, setItem })),
  });
  await persist.rehydrate();
}
