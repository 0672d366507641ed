import { OtherQueues } from "../../components/sync";
import { SyncScreen } from "../../screens/SyncScreen";
import { MEMBERS, USERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type SyncParams = {
  Sync: undefined;
};

export const syncScreens: ScreenList = {
  Sync: { component: SyncScreen, title: "account.menu.Sync", shownTo: MEMBERS },
};

export const syncWatchers: Watcher[] = [
  { component: OtherQueues, shownTo: USERS },
];
