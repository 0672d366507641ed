import { accountRef } from "@hailstep/functions/src/accounts/Users";
import type { Driver } from "../drive";
import { seedAddresses } from "./addresses";
import { LOGINS, seedCrew } from "./Crew";
import { seedDeals } from "./Deals";
import { seedKnocks } from "./Knocks";
import { seedRoutes } from "./Routes";
import { seedWatchArea } from "./Weather";

export { LOGINS } from "./Crew";

const PARTS = [seedKnocks, seedDeals, seedRoutes, seedAddresses, seedWatchArea];

/** Makes the sample company through the server's real code, once. */
export async function seedSampleCompany(driver: Driver): Promise<void> {
  if ((await accountRef(driver.db, LOGINS[0].email).get()).exists) return;
  const sample = await seedCrew(driver);
  for (const seed of PARTS) await seed(sample);
}
