import { ActivityScreen } from "../../screens/ActivityScreen";
import { BackupsScreen } from "../../screens/BackupsScreen";
import { DeleteAccountScreen } from "../../screens/DeleteAccountScreen";
import { DeletedDoorsScreen } from "../../screens/DeletedDoorsScreen";
import { DeleteWorkspaceScreen } from "../../screens/DeleteWorkspaceScreen";
import { ExportsScreen } from "../../screens/ExportsScreen";
import { PrivacyScreen } from "../../screens/PrivacyScreen";
import { ReportsScreen } from "../../screens/ReportsScreen";
import { RestoreScreen } from "../../screens/RestoreScreen";
import { TimeZoneScreen } from "../../screens/TimeZoneScreen";
import { TransferScreen } from "../../screens/TransferScreen";
import { WorkspaceSettingsScreen } from "../../screens/WorkspaceSettingsScreen";
import { ADMINS, MEMBERS, USERS } from "../Routes";
import type { ScreenList } from "../Routes";

export type CompanyParams = {
  Reports: undefined;
  WorkspaceSettings: undefined;
  TimeZone: undefined;
  Backups: { restoreJobId: string } | undefined;
  Restore: { backupId: string };
  Exports: undefined;
  Activity: undefined;
  DeletedDoors: undefined;
  Transfer: undefined;
  DeleteWorkspace: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const companyScreens: ScreenList = {
  Reports: {
    component: ReportsScreen,
    title: "account.menu.Reports",
    shownTo: MEMBERS,
  },
  WorkspaceSettings: {
    component: WorkspaceSettingsScreen,
    title: "account.menu.WorkspaceSettings",
    shownTo: ADMINS,
  },
  TimeZone: {
    component: TimeZoneScreen,
    title: "company.timeZone.title",
    shownTo: ADMINS,
  },
  Backups: {
    component: BackupsScreen,
    title: "company.backups.title",
    shownTo: ADMINS,
  },
  Restore: {
    component: RestoreScreen,
    title: "company.restore.title",
    shownTo: ADMINS,
  },
  Exports: {
    component: ExportsScreen,
    title: "reports.exports.title",
    shownTo: ADMINS,
  },
  Activity: {
    component: ActivityScreen,
    title: "company.activity.title",
    shownTo: ADMINS,
  },
  DeletedDoors: {
    component: DeletedDoorsScreen,
    title: "company.deleted.title",
    shownTo: ADMINS,
  },
  Transfer: {
    component: TransferScreen,
    title: "company.transfer.title",
    shownTo: ADMINS,
  },
  DeleteWorkspace: {
    component: DeleteWorkspaceScreen,
    title: "company.delete.title",
    shownTo: ADMINS,
  },
  DeleteAccount: {
    component: DeleteAccountScreen,
    title: "company.deleteAccount.title",
    shownTo: USERS,
  },
  Privacy: {
    component: PrivacyScreen,
    title: "company.privacy.title",
    shownTo: USERS,
  },
};
