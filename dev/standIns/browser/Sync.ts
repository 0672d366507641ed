import type { SyncServices } from "@hailstep/mobile/src/lib/sync/Services";
import { del, delMany, get, getMany, keys, set } from "idb-keyval";

const BACKGROUND_INTERVAL_MS = 60_000;

export const syncServices: SyncServices = {
  store: {
    getItem: async (key) => (await get<string>(key)) ?? null,
    async multiGet(wanted) {
      const values = await getMany<string>([...wanted]);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    multiRemove: (unwanted) => delMany([...unwanted]),
    getAllKeys: () => keys<string>(),
  },
  runInBackground(work) {
    setInterval(() => document.hidden && void work(), BACKGROUND_INTERVAL_MS);
  },
};
