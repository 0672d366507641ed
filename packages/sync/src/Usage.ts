import { uniqBy } from "es-toolkit";
import type { KeyValueStore } from "./contract";
import { sizeOf } from "./copy/Eviction";
import { Manifest } from "./copy/Manifest";
import { ROOT, keysOf, ownerOf } from "./Keys";
import type { Owner } from "./Keys";
import type { PendingChange } from "./queue/PendingChange";
import { Queue } from "./queue/Queue";

/** Each user and workspace that has a queue or a copy on this device. */
export async function ownersIn(store: KeyValueStore): Promise<Owner[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(ROOT));
  return uniqBy(keys.map(ownerOf), (owner) => keysOf(owner).manifest);
}

/** The waiting and failed changes of a queue, whether or not it is open. */
export async function unsentIn(
  store: KeyValueStore,
  owner: Owner,
): Promise<PendingChange[]> {
  const allKeys = await store.getAllKeys();
  const { changes } = await Queue.open(store, keysOf(owner).queue, allKeys);
  return changes.filter(({ receipt }) => !receipt);
}

/** The size of a stored copy, in characters. */
export async function copySize(
  store: KeyValueStore,
  owner: Owner,
  format: number,
): Promise<number> {
  const manifest = await Manifest.read(store, keysOf(owner).manifest, format);
  return sizeOf(manifest.allShards());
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
