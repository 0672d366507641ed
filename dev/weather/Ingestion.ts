import type { Server } from "@hailstep/functions/src/core";
import { ingest } from "@hailstep/functions/src/weather/ingest";
import { feedSchema } from "@hailstep/storms";
import type { Feed } from "@hailstep/storms";
import { listen } from "../stack/Listen";
import { serveWeather } from "./Replay";
import { weatherEnv } from "./Settings";

type Replayed = {
  /** Real files. Without one, the sample storms. */
  folder?: string;
  now?: Date;
  /** How many days back from `now` to take. */
  days?: number;
  feeds?: Feed[];
};

/** Runs the real ingestion to its end, in this process and on its own clock. */
export async function ingestWeather(
  server: Server,
  replayed: Replayed = {},
): Promise<void> {
  const { folder = null, now = server.now(), days } = replayed;
  const replay = await listen(serveWeather(() => ({ folder, now })));
  const env = {
    ...weatherEnv(folder ? "folder" : "sample", replay.address),
    WEATHER_DAYS: days?.toString(),
  };
  try {
    for (const feed of replayed.feeds ?? feedSchema.options) {
      // On a clock that stands still, one step never runs out of time.
      await ingest.step({ feed }, null, {
        ...server,
        env,
        now: () => now,
        jobId: feed,
      });
    }
  } finally {
    await replay.stop();
  }
}
