import type { ScreenList, Watcher } from "../Routes";

export type SyncParams = {
  Sync: undefined;
};

export const syncScreens: ScreenList = {};

export const syncWatchers: Watcher[] = [];
