import { monthStarts, monthToken } from "@hailstep/domain";
import { useFollow } from "./sync";
import { useNow } from "./useNow";

/** Follows the work closed in the last UTC months, and gives when those began. */
export function useClosedWork(
  table: "deals" | "routes",
  months: number,
): string {
  const now = useNow();
  const starts = monthStarts(now, months);
  useFollow([table], starts.map(monthToken));
  return starts.at(-1) ?? now.toISOString();
}
