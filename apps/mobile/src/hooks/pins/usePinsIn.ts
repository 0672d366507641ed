import type { Pin } from "@hailstep/domain";
import type { Bounds } from "@hailstep/geo";
import { useMemo } from "react";
import { countsIn, pinsIn, tokensOf } from "../../lib/pins/PinsIn";
import { liveRows } from "../../lib/sync/LiveRows";
import type { Loaded } from "../../lib/sync/LiveRows";
import { useFollow, useReplica, useRows } from "../sync";
import { useSame } from "../useSame";
import { useShownStore } from "../useShownStore";

/** The pins in a box. An admin's device follows every cell in it that has any. */
export function usePinsIn(bounds: Bounds | null): Loaded<Pin> {
  const replica = useReplica();
  const box = useSame(bounds);
  const totals = useRows("cellTotals");
  const tokens = useSame(box ? tokensOf(countsIn(totals.rows, box)) : []);
  useFollow(["pins"], tokens);
  const live = useMemo(
    () =>
      liveRows(replica, { table: "pins", tokens }, (view) =>
        box ? pinsIn(view, box) : [],
      ),
    [replica, tokens, box],
  );
  const { rows, isLoading } = useShownStore(live.subscribe, live.get);
  return { rows, isLoading: isLoading || totals.isLoading };
}
