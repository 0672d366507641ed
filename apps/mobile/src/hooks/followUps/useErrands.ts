import { errandsOf } from "@hailstep/domain";
import type { Errand } from "@hailstep/domain";
import { useMemo } from "react";
import { useRows } from "..";

/** One person's follow-ups and appointments or, given null, everyone's. */
export function useErrands(assigneeId: string | null): {
  errands: Errand[];
  isLoading: boolean;
} {
  const followUps = useRows("followUps");
  const deals = useRows("deals");
  const errands = useMemo(() => {
    const isTheirs = (row: { assigneeId: string }): boolean =>
      assigneeId === null || row.assigneeId === assigneeId;
    return errandsOf(
      followUps.rows.filter(isTheirs),
      deals.rows.filter(isTheirs),
    );
  }, [assigneeId, followUps.rows, deals.rows]);
  return { errands, isLoading: followUps.isLoading || deals.isLoading };
}
