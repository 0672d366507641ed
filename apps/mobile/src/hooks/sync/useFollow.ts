import { cellToken } from "@hailstep/domain";
import { cellOf } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { uniq } from "es-toolkit";
import { useEffect } from "react";
import { doorTables } from "../../lib/sync/Following";
import type { DeviceTable } from "../../lib/sync/Model";
import { useSame } from "../useSame";
import { useReplica } from "./useReplica";

const AT_A_DOOR: DeviceTable[] = [...doorTables, "deals", "followUps"];

/** Keeps these tokens current while mounted, as far as the member may. */
export function useFollow(
  tables: readonly DeviceTable[],
  tokens: readonly string[],
): void {
  const replica = useReplica();
  const sameTables = useSame(tables);
  const sameTokens = useSame(tokens);
  useEffect(() => {
    if (sameTokens.length > 0) return replica.follow(sameTables, sameTokens);
  }, [replica, sameTables, sameTokens]);
}

/** Has an admin's device follow the pins at these doors, with their rows. */
export function useFollowDoors(
  points: readonly LatLng[],
  tables = AT_A_DOOR,
): void {
  const cells = uniq(points.map((point) => cellOf(point)));
  useFollow(tables, cells.sort().map(cellToken));
}
