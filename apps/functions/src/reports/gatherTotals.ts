import { pageAfter } from "../core";
import type { Schedule } from "../core";
import { startJob } from "../jobs";
import type { Job } from "../jobs";
import { PAGE, gatherPeriods, periodOf } from "./Gathering";
import { recentIn } from "./RecentTotals";

export const gatherRecent: Job<null, string> = {
  kind: "gatherRecent",
  async step(_, after, { db }) {
    const shards = db.collectionGroup("recentTotals");
    const { docs } = await pageAfter(shards, after, PAGE).get();
    await gatherPeriods(
      db,
      docs.flatMap((shard) =>
        recentIn(shard).map((count) => periodOf(shard, count)),
      ),
    );
    return { cursor: docs[PAGE - 1]?.ref.path ?? null };
  },
};

/** Empties the shards that pushes add to, so that they stay small. */
export const gatherTotals: Schedule = {
  name: "gatherTotals",
  schedule: "every 1 hours",
  async run(server) {
    const start = { id: gatherRecent.kind, workspaceId: null, params: null };
    await startJob(server, gatherRecent, start);
  },
};
