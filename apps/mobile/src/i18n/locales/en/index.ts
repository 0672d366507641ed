import type { ChangeName, Notice, Reason } from "@hailstep/domain";
import { account } from "./account";
import { addresses } from "./addresses";
import { common } from "./common";
import { company } from "./company";
import { deals } from "./deals";
import { evidence } from "./evidence";
import { followUps } from "./followUps";
import { inbox } from "./inbox";
import { map } from "./map";
import { photos } from "./photos";
import { pins } from "./pins";
import { reports } from "./reports";
import { routes } from "./routes";
import { settings } from "./settings";
import { sync } from "./sync";
import { team } from "./team";
import { territories } from "./territories";
import { visits } from "./visits";
import { weather } from "./weather";

export const en = {
  account,
  addresses,
  common,
  company,
  deals,
  evidence,
  followUps,
  inbox,
  map,
  photos,
  pins,
  reports,
  routes,
  settings,
  sync,
  team,
  territories,
  visits,
  weather,
  /** Each queued change in plain words. */
  changes: {
    ...common.changes,
    ...deals.changes,
    ...evidence.changes,
    ...followUps.changes,
    ...photos.changes,
    ...pins.changes,
    ...routes.changes,
    ...weather.changes,
  } satisfies Record<ChangeName, string>,
  /** Each reason, notice and field error. */
  codes: {
    ...account.codes,
    ...addresses.codes,
    ...common.codes,
    ...company.codes,
    ...deals.codes,
    ...evidence.codes,
    ...photos.codes,
    ...pins.codes,
    ...routes.codes,
    ...sync.codes,
    ...team.codes,
    ...territories.codes,
    ...weather.codes,
  } satisfies Record<Reason | Notice, string>,
};
