import type { Route } from "@hailstep/domain";
import { useClosedWork } from "../useClosedWork";
import { useRows } from "..";

/** The routes on the phone. An admin's has those completed in the last months. */
export function useRoutes(months = 2): {
  rows: readonly Route[];
  isLoading: boolean;
  /** When the first of those months began. */
  since: string;
} {
  const since = useClosedWork("routes", months);
  return { ...useRows("routes"), since };
}
