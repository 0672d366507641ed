import { InviteLinks } from "../../components/team/InviteLinks";
import { AcceptInviteScreen } from "../../screens/AcceptInviteScreen";
import { InviteScreen } from "../../screens/InviteScreen";
import { TeamScreen } from "../../screens/TeamScreen";
import { TerritoriesScreen } from "../../screens/TerritoriesScreen";
import { TerritoryScreen } from "../../screens/TerritoryScreen";
import { ADMINS, USERS } from "../Routes";
import type { ScreenList, Standing, Watcher } from "../Routes";

const ANYONE: Standing[] = ["signedOut", "unnamed", ...USERS];

export type TeamParams = {
  AcceptInvite: { code?: string } | undefined;
  Team: undefined;
  Invite: undefined;
  /** `jobId` shows how far the pins have followed an edit. */
  Territories: { jobId?: string | null } | undefined;
  /** Without an id, a new territory. */
  Territory: { territoryId?: string } | undefined;
};

export const teamScreens: ScreenList = {
  AcceptInvite: {
    component: AcceptInviteScreen,
    title: "team.accept.title",
    shownTo: ANYONE,
  },
  Team: { component: TeamScreen, title: "account.menu.Team", shownTo: ADMINS },
  Invite: {
    component: InviteScreen,
    title: "team.invite.title",
    shownTo: ADMINS,
  },
  Territories: {
    component: TerritoriesScreen,
    title: "account.menu.Territories",
    shownTo: ADMINS,
  },
  Territory: {
    component: TerritoryScreen,
    title: "territories.title",
    shownTo: ADMINS,
  },
};

export const teamWatchers: Watcher[] = [
  { component: InviteLinks, shownTo: ANYONE },
];
