import type { KeyValueStore } from "@hailstep/sync";

export type SyncServices = {
  store: KeyValueStore;
  /** Has this run now and then while the app is not in front. Call it at launch. */
  runInBackground(work: () => Promise<unknown>): void;
};
