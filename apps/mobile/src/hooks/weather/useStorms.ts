import { leadingTokens, recordToken, regionTokens } from "@hailstep/domain";
import type { StormDays, WatchArea } from "@hailstep/domain";
import {
  daysAfter,
  bestFirst,
  stormDayOf,
  stripsTouch,
} from "@hailstep/storms";
import type { Storm } from "@hailstep/storms";
import { uniq } from "es-toolkit";
import { useMemo } from "react";
import { useTokenRows } from "../sync";
import { useNow } from "../useNow";

export function useRecentDays(daysBack: number): StormDays {
  const last = stormDayOf(useNow());
  return { first: daysAfter(last, -daysBack), last };
}

/** The storms in these watch areas, or with none, the leading ones anywhere. */
export function useStorms(
  areas: readonly WatchArea[] | null,
  daysBack: number,
): { storms: Storm[]; isLoading: boolean } {
  const { first, last } = useRecentDays(daysBack);
  const { rows, isLoading } = useTokenRows(
    "storms",
    areas
      ? uniq(areas.flatMap(({ bounds }) => regionTokens(bounds)))
      : leadingTokens({ first, last }),
  );
  const storms = useMemo(() => {
    const isListed = ({ isRetired, day, strips }: Storm): boolean =>
      !isRetired &&
      day >= first &&
      day <= last &&
      (areas?.some((area) => stripsTouch(strips, area)) ?? true);
    return bestFirst(rows.filter(isListed));
  }, [rows, areas, first, last]);
  return { storms, isLoading };
}

export function useStorm(id: string): {
  storm: Storm | undefined;
  isLoading: boolean;
} {
  const { rows, isLoading } = useTokenRows("storms", [recordToken(id)]);
  return { storm: rows.find((storm) => storm.id === id), isLoading };
}
