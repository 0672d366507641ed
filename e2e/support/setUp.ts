import { createServer } from "@hailstep/functions/src/core";
import { expect } from "@playwright/test";
import { deleteApp } from "firebase-admin/app";
import { existsSync } from "node:fs";
import { createDevServices } from "../../dev/standIns/server/Services";
import { ingestWeather } from "../../dev/weather/Ingestion";
import { SAMPLE_STORMS } from "../../dev/weather/SampleStorms";
import { sharedPath } from "../../test/sharedData";
import { DALLAS_RADAR, PAOLA_REPORTS } from "./realWeather";

/**
 * Ingests the weather that the journeys share. It comes before them all: once
 * phones listen for weather, storing a day of it stalls the emulator for a minute.
 */
export default async function setUp() {
  const services = createDevServices(
    JSON.parse(process.env.HAILSTEP_STACK).env,
  );
  const server = createServer(services);
  for (const { feeds, today, ...real } of [DALLAS_RADAR, PAOLA_REPORTS]) {
    const folder = sharedPath(real.folder);
    if (!existsSync(folder)) continue;
    await ingestWeather(server, {
      folder,
      feeds,
      now: new Date(today),
      days: 1,
    });
  }
  // The samples go last, which leaves every source up to date.
  const days = Math.max(...SAMPLE_STORMS.map(({ daysAgo }) => daysAgo)) + 1;
  await ingestWeather(server, { days });

  const unfinished = server.db.collection("jobs").where("state", "!=", "done");
  await expect
    .poll(async () => (await unfinished.get()).size, { timeout: 120_000 })
    .toBe(0);
  await deleteApp(services.app);
}
