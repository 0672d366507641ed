import type { Stop } from "@hailstep/domain";
import { inOrder, searchShortestOrder } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { delay } from "es-toolkit";

/** The stops in their shortest order. Taps are answered while it is sought. */
export async function shortened(
  start: LatLng,
  stops: readonly Stop[],
  signal?: AbortSignal,
): Promise<Stop[]> {
  const search = searchShortestOrder(start, stops);
  for (;;) {
    await delay(0, { signal });
    const slice = search.next();
    if (slice.done) return inOrder(stops, slice.value);
  }
}
