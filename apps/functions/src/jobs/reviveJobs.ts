import type { Schedule } from "../core";
import { LEASE_MS } from "./Job";

/** Queues each job again whose run has died, or whose wait is over. */
export const reviveJobs: Schedule = {
  name: "reviveJobs",
  schedule: "every 1 minutes",
  async run({ db, now }) {
    const time = now().getTime();
    const dead = await db
      .collection("jobs")
      .where("leaseUntil", "<=", time)
      .limit(100)
      .get();
    // A job that has moved on meanwhile refuses its update, as it should.
    await Promise.allSettled(
      dead.docs.map(({ ref, updateTime }) =>
        ref.update(
          { state: "queued", leaseUntil: time + LEASE_MS },
          { lastUpdateTime: updateTime },
        ),
      ),
    );
  },
};
