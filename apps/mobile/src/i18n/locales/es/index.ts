import type { en } from "../en";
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

/** A model-made translation. */
export const es: typeof en = {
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
  changes: {
    ...account.changes,
    ...addresses.changes,
    ...common.changes,
    ...company.changes,
    ...deals.changes,
    ...evidence.changes,
    ...followUps.changes,
    ...inbox.changes,
    ...map.changes,
    ...photos.changes,
    ...pins.changes,
    ...reports.changes,
    ...routes.changes,
    ...sync.changes,
    ...team.changes,
    ...territories.changes,
    ...visits.changes,
    ...weather.changes,
  },
  codes: {
    ...account.codes,
    ...addresses.codes,
    ...common.codes,
    ...company.codes,
    ...deals.codes,
    ...evidence.codes,
    ...followUps.codes,
    ...inbox.codes,
    ...map.codes,
    ...photos.codes,
    ...pins.codes,
    ...reports.codes,
    ...routes.codes,
    ...sync.codes,
    ...team.codes,
    ...territories.codes,
    ...visits.codes,
    ...weather.codes,
  },
};
