import { delay } from "es-toolkit";

/** Firestore's ceiling for a collection with an indexed field that only rises. */
const WRITES_A_SECOND = 500;

/** Waits for as long as these writes to one collection came too fast. */
export async function keepPace(writes: number, tookMs: number): Promise<void> {
  const ahead = (writes / WRITES_A_SECOND) * 1000 - tookMs;
  if (ahead > 0) await delay(ahead);
}
