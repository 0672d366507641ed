import { monthToken } from "@hailstep/domain";
import { range } from "es-toolkit";
import { useFollow } from "./sync";
import { useNow } from "./useNow";

/** Follows the work closed in the last UTC months, and gives when those began. */
export function useClosedWork(
  table: "deals" | "routes",
  months: number,
): string {
  const now = useNow();
  const startOf = (back: number): string =>
    new Date(
      Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - back),
    ).toISOString();
  useFollow([table], range(months).map(startOf).map(monthToken));
  return startOf(months - 1);
}
