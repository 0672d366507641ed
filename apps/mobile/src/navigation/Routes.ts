import type { Bounds } from "@hailstep/geo";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { TextKey } from "../i18n";
import type { SubjectParams } from "./subjects";

export type TabParams = {
  /** `show` moves the map to a box, and `selects` starts choosing a route's pins. */
  Map: { show?: Bounds; selects?: true } | undefined;
  Storms: undefined;
  Routes: undefined;
  FollowUps: undefined;
  Deals: undefined;
};

/** Screens are given ids, never rows. */
type StackParams = SubjectParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<"Tabs">
>;

/** How far in someone is. Each screen exists only for some of these. */
export type Standing = "signedOut" | "unnamed" | "user" | "rep" | "admin";

export const ADMINS: Standing[] = ["admin"];
export const MEMBERS: Standing[] = ["rep", ...ADMINS];
export const USERS: Standing[] = ["user", ...MEMBERS];

export type ScreenList = {
  [Name in keyof StackParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Without a title, it has no header. */
    title?: TextKey;
    shownTo: Standing[];
  };
};

/** Works whichever screen is in front: reminders, uploads, incoming links. */
export type Watcher = { component: ComponentType; shownTo: Standing[] };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
