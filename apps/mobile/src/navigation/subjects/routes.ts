import { Reminders } from "../../components/followUps";
import { UnfinishedOutcome } from "../../components/visits";
import { RouteBuilderScreen } from "../../screens/RouteBuilderScreen";
import { RouteRunnerScreen } from "../../screens/RouteRunnerScreen";
import { MEMBERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type RoutesParams = {
  /**
   * Builds from the selection store, or from pins in the order in which they
   * are due. `name` is a suggestion.
   */
  RouteBuilder: { name?: string; duePinIds?: string[] } | undefined;
  RouteRunner: { routeId: string };
};

export const routesScreens: ScreenList = {
  RouteBuilder: {
    component: RouteBuilderScreen,
    title: "routes.new",
    shownTo: MEMBERS,
  },
  RouteRunner: {
    component: RouteRunnerScreen,
    title: "routes.route",
    shownTo: MEMBERS,
  },
};

export const routesWatchers: Watcher[] = [
  { component: Reminders, shownTo: MEMBERS },
  { component: UnfinishedOutcome, shownTo: MEMBERS },
];
