import { needsShared, test } from "./support";
import { doMainJob } from "./support/mainJob";
import { PAOLA_REPORTS } from "./support/realWeather";

test("the main job runs end to end on a real 2026 hail report", async ({
  openApp,
}) => {
  const { folder, today } = PAOLA_REPORTS;
  needsShared(folder);
  await doMainJob(() => openApp({ today }));
});
