import { FORMAT } from "@hailstep/domain";
import type { KeyValueStore, Owner } from "@hailstep/sync";
import { attemptAsync, noop } from "es-toolkit";

type Spare<Value> = {
  /** Null drops it. It never fails: a full phone is left for Save to report. */
  keep(store: KeyValueStore, owner: Owner, value: Value | null): Promise<void>;
  read(store: KeyValueStore, owner: Owner): Promise<Value | null>;
};

/** A stored copy of something that a member has begun, for when the app is killed. */
export function spareOf<Value>(name: string): Spare<Value> {
  const keyOf = ({ userId, workspaceId }: Owner): string =>
    `${name}/${userId}/${workspaceId}`;
  return {
    keep(store, owner, value) {
      const storing = value
        ? store.setItem(keyOf(owner), JSON.stringify({ format: FORMAT, value }))
        : store.removeItem(keyOf(owner));
      return storing.catch(noop);
    },
    async read(store, owner) {
      const [, kept] = await attemptAsync(
        async (): Promise<{ format: number; value: Value }> =>
          JSON.parse((await store.getItem(keyOf(owner))) ?? "{}"),
      );
      return kept?.format === FORMAT ? kept.value : null;
    },
  };
}
