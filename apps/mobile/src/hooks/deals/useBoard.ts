import { boardOf } from "@hailstep/domain";
import type { BoardColumn, BoardFilter } from "@hailstep/domain";
import { useMemo, useState } from "react";
import { RECENT_MONTHS } from "../../lib/sync/Following";
import { useMember, useRows } from "../sync";
import { useClosedWork } from "../useClosedWork";

const MORE_MONTHS = 6;

/** How far back the closed columns go. `since` is a UTC month's first moment. */
export type Past = { since: string; showOlder: (() => void) | null };

type Board = {
  columns: BoardColumn[];
  past: Past;
  hasDeals: boolean;
  isLoading: boolean;
};

export function useBoard({
  repId,
  search,
}: Omit<BoardFilter, "closedSince">): Board {
  const { workspace, isAdmin } = useMember();
  const [count, setCount] = useState(RECENT_MONTHS);
  const since = useClosedWork("deals", count);
  const { rows, isLoading } = useRows("deals");

  const columns = useMemo(
    () => boardOf(rows, { repId, search, closedSince: since }),
    [rows, repId, search, since],
  );
  // A rep's device holds all of their deals. An admin's has to ask.
  const hasOlder =
    (isAdmin && workspace.createdAt < since) ||
    rows.some(({ closedAt }) => closedAt && closedAt < since);
  const past = useMemo(() => {
    const showOlder = (): void => setCount((held) => held + MORE_MONTHS);
    return { since, showOlder: hasOlder ? showOlder : null };
  }, [since, hasOlder]);
  return { columns, past, hasDeals: rows.length > 0, isLoading };
}
