import type { ScreenList, Watcher } from "../Routes";
import { accountScreens } from "./account";
import type { AccountParams } from "./account";
import { addressesScreens, addressesWatchers } from "./addresses";
import type { AddressesParams } from "./addresses";
import { companyScreens } from "./company";
import type { CompanyParams } from "./company";
import { dealsScreens, dealsWatchers } from "./deals";
import type { DealsParams } from "./deals";
import { pinsScreens } from "./pins";
import type { PinsParams } from "./pins";
import { routesScreens, routesWatchers } from "./routes";
import type { RoutesParams } from "./routes";
import { syncScreens, syncWatchers } from "./sync";
import type { SyncParams } from "./sync";
import { teamScreens, teamWatchers } from "./team";
import type { TeamParams } from "./team";
import { weatherScreens, weatherWatchers } from "./weather";
import type { WeatherParams } from "./weather";

export type SubjectParams = AccountParams &
  AddressesParams &
  CompanyParams &
  DealsParams &
  PinsParams &
  RoutesParams &
  SyncParams &
  TeamParams &
  WeatherParams;

export const subjectScreens: ScreenList = {
  ...accountScreens,
  ...addressesScreens,
  ...companyScreens,
  ...dealsScreens,
  ...pinsScreens,
  ...routesScreens,
  ...syncScreens,
  ...teamScreens,
  ...weatherScreens,
};

export const subjectWatchers: Watcher[] = [
  ...addressesWatchers,
  ...dealsWatchers,
  ...routesWatchers,
  ...syncWatchers,
  ...teamWatchers,
  ...weatherWatchers,
];
