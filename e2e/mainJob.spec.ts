import { ingestWeather } from "../dev/weather/Ingestion";
import { needsShared, sharedPath, test } from "./support";
import { doMainJob } from "./support/mainJob";

test("the main job runs end to end on a real 2026 hail report", async ({
  backend,
  openApp,
}) => {
  needsShared("weather");
  const feeds = ["spc", "events"];
  const today = "2026-04-17T18:00:00Z";
  await ingestWeather(backend.server, {
    folder: sharedPath("weather/files"),
    now: new Date(today),
    days: 3,
    feeds,
  });
  // Other journeys share the sources' health, which that run left in April.
  await ingestWeather(backend.server, { days: 1, feeds });
  await doMainJob(() => openApp({ today }));
});
