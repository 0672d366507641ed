import type { ScreenList, Watcher } from "../Routes";

export type WeatherParams = {
  /** `miles` is from the roof that it was opened from. */
  Signal: { signalId: string; miles?: number };
  Storm: { stormId: string };
  WatchAreas: undefined;
  Inbox: undefined;
};

export const weatherScreens: ScreenList = {};

export const weatherWatchers: Watcher[] = [];
