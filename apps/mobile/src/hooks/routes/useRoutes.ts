import type { Route } from "@hailstep/domain";
import { RECENT_MONTHS } from "../../lib/sync/Following";
import { useClosedWork } from "../useClosedWork";
import { useRow, useRows } from "..";

/** The routes on the phone. An admin's has those completed in the last months. */
export function useRoutes(months: number): {
  rows: readonly Route[];
  isLoading: boolean;
  /** When the first of those months began. */
  since: string;
} {
  const since = useClosedWork("routes", months);
  return { ...useRows("routes"), since };
}

/** One route. The team's completed ones are fetched only if it is not open. */
export function useRouteById(id: string): {
  route: Route | undefined;
  isLoading: boolean;
} {
  const { row: route, isLoading } = useRow("routes", id);
  const isOpen = route && route.status !== "complete";
  const recent = useRoutes(isOpen ? 0 : RECENT_MONTHS);
  return { route, isLoading: isLoading || recent.isLoading };
}
