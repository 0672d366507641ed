import { cellToken } from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import { cellsIn } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { sumBy } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { clustersIn } from "../../lib/map/Clusters";
import { pinWeigher, totalWeigher } from "../../lib/map/Filters";
import { pinSpot, totalSpot } from "../../lib/map/PinMarkers";
import type { PinSpot } from "../../lib/map/PinMarkers";
import { indexOfTotals, isForTotals } from "../../lib/map/Totals";
import { isAtRoofs, metresPerPoint } from "../../lib/map/Viewport";
import type { Viewport } from "../../lib/map/Viewport";
import { PinFeed } from "../../lib/pins/PinFeed";
import { countsIn, tokensOf } from "../../lib/pins/PinsIn";
import { useFilters } from "../../stores/Filters";
import { useFollow } from "../sync/useFollow";
import { useMember } from "../sync/useMember";
import { useReplica, useReplicaState } from "../sync/useReplica";
import { useRows } from "../sync/useRows";
import { useShownStore } from "../useShownStore";
import { useTextSize } from "../useTextSize";

/** From here out, full-size marks on neighbouring lots would overlap. */
const CROWDED_METRES_PER_POINT = 0.7;

export type PinLayer = {
  spots: PinSpot[];
  /** The pins in view that pass the filters, and those of them pointed out. */
  count: number;
  flagged: number;
  /** Whether an admin sees totals, whose pins are not on the phone. */
  isTotals: boolean;
  isLoading: boolean;
  /** The pins in a box that pass the filters. */
  pinsIn(box: Bounds): Pin[];
};

export function usePinLayer(
  viewport: Viewport | null,
  chosen: ReadonlySet<string> | null,
): PinLayer {
  const replica = useReplica();
  const { isAdmin } = useMember();
  const totals = useRows("cellTotals");
  const filters = useFilters(({ pins }) => pins);

  const { far, tokens } = useMemo(() => {
    if (!viewport || !isAdmin) return { tokens: [] };
    const counts = countsIn(totals.rows, viewport.bounds);
    if (isForTotals(viewport, counts)) return { far: counts, tokens: [] };
    if (!isAtRoofs(viewport)) return { tokens: tokensOf(counts) };
    return { tokens: cellsIn(viewport.bounds).map(cellToken) };
  }, [viewport, isAdmin, totals.rows]);
  useFollow(["pins"], tokens);
  const isAwaited = useReplicaState((now) => now.isAwaited("pins", tokens));

  const feed = useMemo(() => new PinFeed(replica), [replica]);
  const fed = useShownStore(feed.store.subscribe, feed.store.getState);
  const box = far ? undefined : viewport?.bounds;
  useEffect(() => feed.start(), [feed]);
  useEffect(() => void (box && feed.lookAt(box)), [feed, box]);

  const weigh = useMemo(() => pinWeigher(filters, chosen), [filters, chosen]);
  const { growth } = useTextSize();
  const layer = useMemo(() => {
    const cells =
      viewport && far
        ? clustersIn(
            indexOfTotals(far),
            viewport,
            totalWeigher(filters),
            growth,
          )
        : [];
    const pins =
      viewport && !far ? clustersIn(fed.index, viewport, weigh, growth) : [];
    const isSmall =
      !viewport || metresPerPoint(viewport) > CROWDED_METRES_PER_POINT;
    return {
      spots: [
        ...cells.map(totalSpot),
        ...pins.map((it) => pinSpot(it, chosen, isSmall)),
      ],
      count: sumBy([...cells, ...pins], ({ count }) => count),
      flagged: sumBy([...cells, ...pins], ({ flagged }) => flagged),
      isTotals: cells.length > 0,
      pinsIn: (bounds: Bounds) => (far ? [] : fed.index.itemsIn(bounds, weigh)),
    };
  }, [viewport, far, fed, filters, weigh, chosen, growth]);

  const isLoading = totals.isLoading || (!far && (isAwaited || fed.isReading));
  return { ...layer, isLoading };
}
