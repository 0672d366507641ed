import { MenuScreen } from "../../screens/MenuScreen";
import { SettingsScreen } from "../../screens/SettingsScreen";
import { SignInScreen } from "../../screens/SignInScreen";
import { WorkspacesScreen } from "../../screens/WorkspacesScreen";
import { YourNameScreen } from "../../screens/YourNameScreen";
import { MEMBERS, USERS } from "../Routes";
import type { ScreenList } from "../Routes";

export type AccountParams = {
  SignIn: undefined;
  YourName: undefined;
  Workspaces: undefined;
  Menu: undefined;
  Settings: undefined;
};

export const accountScreens: ScreenList = {
  SignIn: { component: SignInScreen, shownTo: ["signedOut"] },
  YourName: { component: YourNameScreen, shownTo: ["unnamed"] },
  Workspaces: {
    component: WorkspacesScreen,
    title: "account.workspaces.title",
    shownTo: USERS,
  },
  Settings: {
    component: SettingsScreen,
    title: "account.menu.Settings",
    shownTo: USERS,
  },
  Menu: {
    component: MenuScreen,
    title: "account.menu.title",
    shownTo: MEMBERS,
  },
};
