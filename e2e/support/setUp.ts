import { createServer } from "@hailstep/functions/src/core";
import { deleteApp } from "firebase-admin/app";
import { createDevServices } from "../../dev/standIns/server/Services";
import { ingestWeather } from "../../dev/weather/Ingestion";

/** Every journey shares the sample storms. */
export default async function setUp() {
  const services = createDevServices(
    JSON.parse(process.env.HAILSTEP_STACK).env,
  );
  await ingestWeather(createServer(services));
  await deleteApp(services.app);
}
