import { accountRef } from "@hailstep/functions/src/accounts/Users";
import type { Driver } from "../drive";
import { seedAddresses } from "./addresses";
import { LOGINS, seedCrew } from "./Crew";
import type { Sample } from "./Crew";
import { seedDeals } from "./Deals";
import { seedKnocks } from "./Knocks";
import { seedOffice } from "./Office";
import { seedRoutes } from "./Routes";
import { seedWatchArea } from "./Weather";

export { LOGINS } from "./Crew";

const PARTS = [
  seedKnocks,
  seedDeals,
  seedRoutes,
  seedAddresses,
  seedWatchArea,
  seedOffice,
];

/** Makes the sample company through the server's real code. */
export async function seedSample(driver: Driver): Promise<Sample> {
  const sample = await seedCrew(driver);
  for (const seed of PARTS) await seed(sample);
  return sample;
}

export async function seedSampleOnce(driver: Driver): Promise<void> {
  const { exists } = await accountRef(driver.db, LOGINS[0].email).get();
  if (!exists) await seedSample(driver);
}
