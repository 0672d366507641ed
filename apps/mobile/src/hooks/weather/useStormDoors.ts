import { cellsUnder, countDoors } from "@hailstep/domain";
import type { DoorCounts } from "@hailstep/domain";
import { padBounds } from "@hailstep/geo";
import { REPORT_REACH_MILES, pointsUnder } from "@hailstep/storms";
import type { Storm } from "@hailstep/storms";
import { useMemo } from "react";
import { countsIn } from "../../lib/pins/PinsIn";
import { isSmallCompany } from "../../lib/sync/Following";
import { usePinsIn } from "../pins";
import { useCellRows, useIsLacking, useMember, useRows } from "../sync";
import { useStormSignals } from "./useSignals";

/** With more pins than this along a storm's edge, they are not fetched to count. */
const MOST_EDGE_PINS = 1000;

export type StormDoors = DoorCounts & {
  isRough: boolean;
  /** The storm's records or the pins did not load, so the counts mean nothing. */
  isUnknown: boolean;
};

/**
 * The team's doors under a storm, or null while they load. A rep's phone holds
 * its pins. An admin's adds up whole cells, and counts the pins in those on the
 * edge only in a small company, where it has them anyway.
 */
export function useStormDoors({ id, bounds }: Storm): StormDoors | null {
  const box = useMemo(() => padBounds(bounds, REPORT_REACH_MILES), [bounds]);
  const { isAdmin } = useMember();
  const own = usePinsIn(isAdmin ? null : box);
  const { rows: totals } = useRows("cellTotals");
  const cells = useMemo(() => countsIn(totals, box), [totals, box]);
  const hasPins = cells.length + own.rows.length > 0;
  const { signals, isLoading } = useStormSignals(hasPins ? id : null);

  const { whole, edge } = useMemo(
    () => cellsUnder(signals, cells),
    [signals, cells],
  );
  const isSmall = useMemo(() => isSmallCompany(totals), [totals]);
  const isRough = countDoors(edge, []).pins > (isSmall ? MOST_EDGE_PINS : 0);
  const onEdge = useCellRows(
    "pins",
    isRough ? [] : edge.map(({ cell }) => cell),
  );
  const counts = useMemo(
    () =>
      isRough
        ? countDoors([...whole, ...pointsUnder(signals, edge)], [])
        : countDoors(
            whole,
            pointsUnder(signals, [...own.rows, ...onEdge.rows]),
          ),
    [isRough, signals, whole, edge, own.rows, onEdge.rows],
  );
  const isUnknown =
    useIsLacking(isAdmin ? "cellTotals" : "pins") ||
    (hasPins && signals.length === 0);
  return isLoading || own.isLoading || onEdge.isLoading
    ? null
    : { ...counts, isRough, isUnknown };
}
