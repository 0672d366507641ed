import { InboxWatcher } from "../../components/inbox";
import { InboxScreen } from "../../screens/InboxScreen";
import { SignalScreen } from "../../screens/SignalScreen";
import { SplitStormScreen } from "../../screens/SplitStormScreen";
import { StormScreen } from "../../screens/StormScreen";
import { WatchAreasScreen } from "../../screens/WatchAreasScreen";
import { ADMINS, MEMBERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type WeatherParams = {
  /** `miles` is from the roof that it was opened from. */
  Signal: { signalId: string; miles?: number };
  Storm: { stormId: string };
  SplitStorm: { stormId: string };
  WatchAreas: undefined;
  Inbox: undefined;
};

export const weatherScreens: ScreenList = {
  Signal: {
    component: SignalScreen,
    title: "weather.signal.title",
    shownTo: MEMBERS,
  },
  Storm: {
    component: StormScreen,
    title: "weather.storm.title",
    shownTo: MEMBERS,
  },
  SplitStorm: {
    component: SplitStormScreen,
    title: "weather.storm.split",
    shownTo: ADMINS,
  },
  WatchAreas: {
    component: WatchAreasScreen,
    title: "weather.watch.title",
    shownTo: MEMBERS,
  },
  Inbox: {
    component: InboxScreen,
    title: "account.menu.Inbox",
    shownTo: MEMBERS,
  },
};

export const weatherWatchers: Watcher[] = [
  { component: InboxWatcher, shownTo: MEMBERS },
];
