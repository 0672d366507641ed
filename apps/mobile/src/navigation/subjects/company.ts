import type { ScreenList, Watcher } from "../Routes";

export type CompanyParams = {
  Reports: undefined;
  WorkspaceSettings: undefined;
  DeleteAccount: undefined;
};

export const companyScreens: ScreenList = {};

export const companyWatchers: Watcher[] = [];
