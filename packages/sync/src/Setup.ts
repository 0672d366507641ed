import type { Clock, KeyValueStore, Model, Remote } from "./contract";
import type { Owner } from "./Keys";

export const LIMITS = {
  /** The characters of rows to keep, beyond those that are being followed. */
  stored: 60_000_000,
  /** The characters of rows to keep parsed. */
  inMemory: 40_000_000,
  pageSize: 500,
  /** How long after its timestamp a write may still commit. */
  lookBackMs: 120_000,
};

export type Setup<Standing> = Owner & {
  model: Model<Standing>;
  /** What the member is taken to be until the server has said. */
  assumed: Standing;
  store: KeyValueStore;
  remote: Remote<Standing>;
  clock: Clock;
  newId(): string;
  limits: typeof LIMITS;
};
