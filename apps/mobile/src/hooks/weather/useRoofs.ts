import { districtTokens } from "@hailstep/domain";
import { boundsAround, boundsOfPoints, padBounds } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import {
  HISTORY_DAYS,
  NEARBY_MILES,
  bestSignals,
  roofHistory,
} from "@hailstep/storms";
import type { NearSignal, RoofStorm } from "@hailstep/storms";
import { groupBy, uniq } from "es-toolkit";
import { useMemo } from "react";
import { useSignals } from "./useSignals";
import { useRecentDays } from "./useStorms";

/** The storms that came within five miles of a roof, newest first. */
export function useRoofHistory({ lat, lng }: LatLng): {
  storms: RoofStorm[];
  isLoading: boolean;
} {
  const { signals, isLoading } = useSignals(
    districtTokens(boundsAround({ lat, lng }, NEARBY_MILES)),
  );
  const storms = useMemo(
    () => roofHistory(signals, { lat, lng }),
    [signals, lat, lng],
  );
  return { storms, isLoading };
}

/** Doors far apart are boxed apart, so the land between them is not fetched. */
function tokensAround(doors: readonly LatLng[]): string[] {
  const groups = groupBy(
    doors,
    ({ lat, lng }) => `${Math.round(lat * 4)} ${Math.round(lng * 4)}`,
  );
  const tokens = Object.values(groups).flatMap((group) =>
    districtTokens(padBounds(boundsOfPoints(group), NEARBY_MILES)),
  );
  return uniq(tokens).sort();
}

/** Each door's best signal of the last year. A door with none near has no entry. */
export function useDoorScores<Door extends LatLng>(
  doors: readonly Door[],
): { scores: Map<Door, NearSignal>; isLoading: boolean } {
  const { first } = useRecentDays(HISTORY_DAYS);
  const { signals, isLoading } = useSignals(
    useMemo(() => tokensAround(doors), [doors]),
  );
  const scores = useMemo(() => {
    const recent = signals.filter(({ day }) => day >= first);
    return bestSignals(recent, doors);
  }, [signals, doors, first]);
  return { scores, isLoading };
}
