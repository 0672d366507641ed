import { Reminders } from "../../components/followUps";
import { UnfinishedOutcome } from "../../components/visits";
import { MEMBERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type RoutesParams = {
  /** Builds from the selection store. `name` is a suggestion. */
  RouteBuilder: { name?: string } | undefined;
  RouteRunner: { routeId: string };
};

export const routesScreens: ScreenList = {};

export const routesWatchers: Watcher[] = [
  { component: Reminders, shownTo: MEMBERS },
  { component: UnfinishedOutcome, shownTo: MEMBERS },
];
