import { WHOLE_TOKEN } from "@hailstep/domain";
import { addMinutes } from "date-fns/addMinutes";
import type { Server } from "../../core";
import type { Source } from "../fetching/Errand";
import { sharedWrite } from "./SharedRow";

/** The app takes the schedule for stopped once it has missed this many runs. */
const MISSED_RUNS = 4;

export async function reportHealth(
  { db, now }: Server,
  { feed, everyMinutes }: Source,
  isWell: boolean,
): Promise<void> {
  const stored = await db.collection("sourceHealth").doc(feed).get();
  const health = {
    id: feed,
    updatedAt: isWell ? now().toISOString() : (stored.get("updatedAt") ?? null),
    staleAt: addMinutes(now(), MISSED_RUNS * everyMinutes).toISOString(),
    isFailing: !isWell,
  };
  const [write] = sharedWrite("sourceHealth", health, [WHOLE_TOKEN], stored);
  if (write) await stored.ref.set(write.data);
}
