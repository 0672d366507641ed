import type { ScreenList, Watcher } from "../Routes";

export type AddressesParams = {
  Imports: undefined;
  Search: undefined;
};

export const addressesScreens: ScreenList = {};

export const addressesWatchers: Watcher[] = [];
