import { localTime } from "@hailstep/domain";
import { useMember, useNow } from "..";

/** The day on the workspace's clock, by which reports count. */
export function useToday(): string {
  return localTime(useNow(), useMember().workspace.timeZone).day;
}
