import type { ScreenList, Watcher } from "../Routes";

export type WeatherParams = {
  Signal: { signalId: string };
  Storm: { stormId: string };
  WatchAreas: undefined;
  Inbox: undefined;
};

export const weatherScreens: ScreenList = {};

export const weatherWatchers: Watcher[] = [];
