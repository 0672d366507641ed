import type { ScreenList, Watcher } from "../Routes";

export type PinsParams = {
  Pin: { pinId: string };
};

export const pinsScreens: ScreenList = {};

export const pinsWatchers: Watcher[] = [];
