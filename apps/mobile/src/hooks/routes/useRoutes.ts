import { monthToken } from "@hailstep/domain";
import type { Route } from "@hailstep/domain";
import { range } from "es-toolkit";
import { useFollow, useNow, useRows } from "..";

/** The routes on the phone. An admin's has those completed in the last months. */
export function useRoutes(months = 2): {
  rows: readonly Route[];
  isLoading: boolean;
  /** When the first of those months began. */
  since: string;
} {
  const now = useNow();
  const startOf = (back: number): string =>
    new Date(
      Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - back),
    ).toISOString();
  useFollow(["routes"], range(months).map(startOf).map(monthToken));
  return { ...useRows("routes"), since: startOf(months - 1) };
}
