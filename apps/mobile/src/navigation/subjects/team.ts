import type { ScreenList, Watcher } from "../Routes";

export type TeamParams = {
  AcceptInvite: { code?: string } | undefined;
  Team: undefined;
  Territories: undefined;
  /** Without an id, a new territory. */
  Territory: { territoryId?: string } | undefined;
};

export const teamScreens: ScreenList = {};

export const teamWatchers: Watcher[] = [];
