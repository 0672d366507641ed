import { sumBy, uniqBy } from "es-toolkit";
import type { KeyValueStore } from "./contract";
import { sizeOf } from "./copy/Eviction";
import { Manifest } from "./copy/Manifest";
import { ROOT, keysOf, ownerOf } from "./Keys";
import type { Owner } from "./Keys";
import { Queue } from "./queue/Queue";

/** `size` is that of the copy, in characters. */
export type Usage = Owner & { size: number; unsent: number };

/** What each user keeps on this device for each workspace, open or not. */
export async function usageIn(
  store: KeyValueStore,
  format: number,
): Promise<Usage[]> {
  const allKeys = (await store.getAllKeys()).filter((k) => k.startsWith(ROOT));
  const owners = uniqBy(allKeys.map(ownerOf), (one) => keysOf(one).manifest);
  return Promise.all(
    owners.map(async (owner) => {
      const keys = keysOf(owner);
      const { changes } = await Queue.open(store, keys.queue, allKeys);
      const listing = await store.getItem(keys.manifest).catch(() => null);
      return {
        ...owner,
        size: sizeOf(Manifest.read(listing, format).allShards()),
        unsent: sumBy(changes, ({ receipt }) => Number(!receipt)),
      };
    }),
  );
}

/** Removes a copy that is not open. Its queue stays. */
export async function dropCopy(
  store: KeyValueStore,
  owner: Owner,
): Promise<void> {
  const keys = keysOf(owner);
  await store.removeItem(keys.manifest);
  const allKeys = await store.getAllKeys();
  const pages = allKeys.filter((key) => key.startsWith(keys.pages));
  if (pages.length > 0) await store.multiRemove(pages);
}
