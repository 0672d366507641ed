import type { KeyValueStore } from "@hailstep/sync";

export type SyncServices = { store: KeyValueStore };
