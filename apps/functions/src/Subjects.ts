import type { CallName } from "@hailstep/domain";
import { accounts } from "./accounts";
import { addresses } from "./addresses";
import { company } from "./company";
import type { Handlers, Subject } from "./core";
import { jobs } from "./jobs";
import { photos } from "./photos";
import { reports } from "./reports";
import { syncing } from "./syncing";
import { team } from "./team";
import { territories } from "./territories";
import { weather } from "./weather";

export const subjects: Subject[] = [
  accounts,
  addresses,
  company,
  jobs,
  photos,
  reports,
  syncing,
  team,
  territories,
  weather,
];

/** Typed whole, so that a contract without a handler does not compile. */
export const handlers: Handlers<CallName> = {
  ...accounts.calls,
  ...addresses.calls,
  ...company.calls,
  ...photos.calls,
  ...reports.calls,
  ...syncing.calls,
  ...team.calls,
  ...territories.calls,
  ...weather.calls,
};

export const jobKinds = subjects.flatMap((subject) => subject.jobs ?? []);
