/** Thrown for a shard that is in storage only. The shelf then reads it. */
export const NOT_LOADED = new Error("A shard has yet to be read");

/** A fault in one change's rule, or one odd document, must not stop the rest. */
export function unlessFaulty<T>(work: () => T, otherwise: T): T {
  try {
    return work();
  } catch (error) {
    if (error === NOT_LOADED) throw error;
    return otherwise;
  }
}
